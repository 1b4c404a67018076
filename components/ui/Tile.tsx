import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';

export const TILE_SIZE = 64;

/** The square picture at the start of a list row. Text in it must not scale. */
export function Tile({
  size = TILE_SIZE,
  children,
}: {
  size?: number;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, {width: size, height: size}]}>{children}</View>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
}));
