import {View} from 'react-native';

import {createStyles} from '../../stylesheets/theme';

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.separator,
  },
  fill: {height: 8, borderRadius: 4, backgroundColor: colors.accent},
}));
