import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Statistics} from '../../models/api';
import {getOkRate} from '../../models/weld';
import {useLayout} from '../../stylesheets/layout';
import {useFormat} from '../../translation/useFormat';
import {Card} from '../ui/Card';
import {Text} from '../ui/Text';
import {useDurationText} from '../welds/useDurationText';

const MIN_CARD_WIDTH = 136;

export function HeadlineValues({statistics}: {statistics: Statistics}) {
  const {t} = useTranslation();
  const {formatNumber, formatPercent} = useFormat();
  const getDurationText = useDurationText();
  const {fontScale, isNarrow} = useLayout();
  const okRate = getOkRate(statistics);
  const values = [
    [t('statistics.welds'), formatNumber(statistics.weldCount)],
    [t('statistics.okRate'), okRate === null ? '–' : formatPercent(okRate)],
    [t('statistics.failed'), formatNumber(statistics.failedCount)],
    [t('welds.fusionTime'), getDurationText(statistics.totalDurationS)],
  ];
  return (
    <View style={styles.grid}>
      {values.map(([label, value]) => (
        <Card
          key={label}
          accessible
          style={[styles.card, {minWidth: MIN_CARD_WIDTH * fontScale}]}
        >
          <Text variant="captionStrong" color="accent">
            {label}
          </Text>
          <Text variant={isNarrow ? 'subtitle' : 'title'}>{value}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  card: {
    flexGrow: 1,
    flexBasis: '20%',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
});
