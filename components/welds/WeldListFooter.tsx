import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countOutcomes} from '../../models/weldList';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Button} from '../ui/Button';
import {ListTotals} from '../ui/ListTotals';
import {SkeletonRows} from '../ui/SkeletonRows';
import {useIsOnline} from '../ServicesContext';
import {useOutcomeCountTexts} from './useOutcomeCountTexts';
import type {WeldListState} from './useWeldList';

/** The totals of a complete list, or else the state of the welds still to come. */
export function WeldListFooter({list}: {list: WeldListState}) {
  const {t} = useTranslation();
  const getCountTexts = useOutcomeCountTexts();
  const isOnline = useIsOnline();
  const {query, welds} = list;

  if (list.isComplete) {
    return (
      <ListTotals
        parts={[
          t('common.weldCount', {count: welds.length}),
          ...getCountTexts(countOutcomes(welds)),
        ]}
      />
    );
  }
  if (!isOnline) {
    return <ListTotals parts={[t('welds.moreWhenOnline')]} />;
  }
  if (!query.isError) {
    return <SkeletonRows rowCount={2} />;
  }
  return (
    <View style={styles.failure}>
      <ListTotals parts={[t('welds.moreFailed')]} />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('common.tryAgain')}
        isBusy={query.isFetching}
        onPress={query.data ? list.loadNextPage : () => query.refetch()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN},
});
