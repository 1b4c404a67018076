import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import {useTheme} from '../../stylesheets/theme';
import {Text} from './Text';

/** Two pipe ends in a coupler, for use on the brand colour. */
export function Logo({width}: {width: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 40) / 64} viewBox="0 0 64 40">
        <G fill={colors.onSolid}>
          <Rect x={0} y={13} width={30.5} height={18} rx={2} />
          <Rect x={33.5} y={13} width={30.5} height={18} rx={2} />
        </G>
        <G fill={colors.create}>
          <Rect x={13} y={5} width={38} height={6} rx={2.5} />
          <Rect x={13} y={33} width={38} height={6} rx={2.5} />
          <Rect x={17} y={0} width={5} height={8} rx={2} />
          <Rect x={42} y={0} width={5} height={8} rx={2} />
        </G>
      </Svg>
    </View>
  );
}

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Logo width={38} />
      <Text
        role="heading"
        variant="title"
        color="onSolid"
        allowFontScaling={false}
        style={styles.name}
      >
        Trenchlog
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 8},
  name: {fontSize: 21, fontWeight: '800'},
});
