import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DayCount} from '../../models/api';
import {useLayout} from '../../stylesheets/layout';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useFormat} from '../../translation/useFormat';
import {useCurrentProject} from '../projects/ProjectProvider';
import {DayBars} from '../statistics/DayBars';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const CHART_HEIGHT = 44;

type Props = {
  title: string;
  /** Undefined until they are loaded. */
  counts: {okCount: number; failedCount: number} | undefined;
  days: DayCount[];
  'aria-label'?: string;
};

/** The counts above the feed. It opens Statistics. */
export function SummaryCard({
  title,
  counts,
  days,
  'aria-label': ariaLabel,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const {hasLargeText} = useLayout();
  return (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => navigation.navigate('Statistics', {projectId: project.id})}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text variant="captionStrong" color="accent">
            {title}
          </Text>
          <View style={styles.counts}>
            <Count
              outcome="ok"
              count={counts?.okCount}
              label={t('welds.todayOk')}
            />
            <Count
              outcome="failed"
              count={counts?.failedCount}
              label={t('welds.todayFailed')}
            />
          </View>
        </View>
        {!hasLargeText && (
          <View style={styles.chart}>
            <DayBars days={days} height={CHART_HEIGHT} />
          </View>
        )}
        <Icon icon={ChevronRight} color="secondary" size={20} />
      </Card>
    </Touchable>
  );
}

type CountProps = {
  outcome: 'ok' | 'failed';
  count: number | undefined;
  label: string;
};

function Count({outcome, count, label}: CountProps) {
  const {formatNumber} = useFormat();
  const color = count ? outcome : 'secondary';
  return (
    <View style={styles.count}>
      <Text variant="display" color={color}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <View>
        <Icon
          icon={outcome === 'ok' ? CircleCheck : CircleX}
          color={color}
          size={15}
          strokeWidth={2.4}
        />
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {marginHorizontal: PAGE_MARGIN, marginTop: 14},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  texts: {flex: 1},
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14},
  count: {flexDirection: 'row', alignItems: 'center', gap: 5},
  chart: {width: '26%', maxWidth: 140},
});
