import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import type {ComponentType} from '../../models/api';
import {useTheme} from '../../stylesheets/theme';

const VIEW_WIDTH = 56;
const VIEW_HEIGHT = 40;
const PIPE_OPACITY = 0.35;

const DRAWINGS: Record<ComponentType, {pipe: string; fitting: ReactNode}> = {
  coupler: {
    pipe: 'M2 16h52v14H2z',
    fitting: (
      <>
        <Rect x={14} y={12} width={28} height={22} rx={4} />
        <Rect x={18} y={6} width={4} height={8} rx={1.5} />
        <Rect x={34} y={6} width={4} height={8} rx={1.5} />
      </>
    ),
  },
  tee: {
    pipe: 'M2 22h20V1h12v21h20v12H2z',
    fitting: (
      <>
        <Rect x={11} y={18} width={34} height={20} rx={4} />
        <Rect x={19} y={8} width={18} height={14} rx={3} />
      </>
    ),
  },
  elbow: {
    pipe: 'M4 22h22V1h12v19a14 14 0 0 1-14 14H4z',
    fitting: <Path d="M13 18.5h9.5V8h19v12A17.5 17.5 0 0 1 24 37.5H13z" />,
  },
  reducer: {
    pipe: 'M2 12h22v18H2zM34 16h20v10H34z',
    fitting: <Path d="M12 8h13l9 5h10v16H34l-9 5H12z" />,
  },
  saddle: {
    pipe: 'M2 23h52v14H2z',
    fitting: (
      <>
        <Rect x={14} y={19} width={28} height={10} rx={3} />
        <Rect x={22} y={2} width={12} height={20} rx={3} />
        <Rect x={32} y={8} width={14} height={7} rx={1.5} />
      </>
    ),
  },
  socket: {
    pipe: 'M4 16h30v14H4z',
    fitting: (
      <>
        <Path d="M26 12h10a11 11 0 0 1 0 22H26a3 3 0 0 1-3-3V15a3 3 0 0 1 3-3z" />
        <Rect x={28} y={6} width={4} height={8} rx={1.5} />
      </>
    ),
  },
  unknown: {
    pipe: 'M2 14h12v14H2zM42 14h12v14H42z',
    fitting: (
      <Path
        fillRule="evenodd"
        d="M18 10h20a4 4 0 0 1 4 4v14a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4V14a4 4 0 0 1 4-4zM19 15v12h2V15zM23 15v12h4V15zM29 15v12h2V15zM34 15v12h3V15z"
      />
    ),
  },
};

type Props = {componentType: ComponentType; width?: number};

export const FittingDrawing = memo(function Drawing({
  componentType,
  width = VIEW_WIDTH,
}: Props) {
  const {colors} = useTheme();
  const {pipe, fitting} = DRAWINGS[componentType];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <G fill={colors.accent}>
          <Path d={pipe} opacity={PIPE_OPACITY} />
          {fitting}
        </G>
      </Svg>
    </View>
  );
});
