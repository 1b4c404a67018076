import {millisecondsInMinute} from 'date-fns/constants';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {CapturedRecord} from '../../../models/draft';
import {acceptSelectedRecord, getRecordKey} from '../../../models/draftRecord';
import {PAGE_MARGIN} from '../../../stylesheets/tokens';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {Dialog} from '../../ui/Dialog';
import {EmptyState} from '../../ui/EmptyState';
import {ListRow} from '../../ui/ListRow';
import {Screen} from '../../ui/Screen';
import {SkeletonRows} from '../../ui/SkeletonRows';
import {Text} from '../../ui/Text';
import {OutcomeBadge} from '../../welds/OutcomeBadge';
import {StepTitle} from '../StepTitle';
import {useUncapturedRecords} from './useUncapturedRecords';

export function RecordPicker({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
      }
    >
      <RecordList />
    </Screen>
  );
}

function RecordList() {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const {data: records, isError, refetch} = useUncapturedRecords();
  const [selected, setSelected] = useState<CapturedRecord | null>(null);
  const getSummary = useRecordSummaryText();

  if (isError) {
    return (
      <EmptyState
        icon={BluetoothOff}
        tone="failed"
        title={t('wizard.records.failedTitle')}
        message={t('wizard.records.failedMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (!records) {
    return <SkeletonRows rowCount={4} />;
  }
  if (records.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('wizard.records.emptyTitle')}
        message={t('wizard.records.emptyMessage')}
      />
    );
  }
  return (
    <ScrollView>
      <View style={styles.title}>
        <StepTitle
          title={t('wizard.records.title')}
          hint={t('wizard.records.hint')}
        />
      </View>
      {records.map(record => (
        <ListRow
          key={getRecordKey(record)}
          hasChevron
          title={t('wizard.records.name', {weldNo: record.unitWeldNo})}
          subtitle={getSummary(record)}
          trailing={<OutcomeBadge outcome={record.result} />}
          onPress={() => setSelected(record)}
        />
      ))}
      {selected && (
        <Dialog
          title={t('wizard.records.confirmTitle', {
            weldNo: selected.unitWeldNo,
          })}
          message={t('wizard.records.confirmMessage')}
          confirmLabel={t('wizard.records.confirm')}
          onConfirm={() =>
            draftService.update(draft => acceptSelectedRecord(draft, selected))
          }
          onCancel={() => setSelected(null)}
        >
          <Text variant="strong">{getSummary(selected)}</Text>
        </Dialog>
      )}
    </ScrollView>
  );
}

function useRecordSummaryText() {
  const {t} = useTranslation();
  const timeMs = useCurrentTime(millisecondsInMinute);

  function formatAge(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    if (hours >= 48) {
      return t('wizard.records.daysAgo', {value: Math.floor(hours / 24)});
    }
    return hours >= 2
      ? t('wizard.records.hoursAgo', {value: hours})
      : t('wizard.records.minutesAgo', {value: minutes});
  }

  return ({startedAt, durationS}: CapturedRecord) => {
    const age = formatAge(
      Math.round((timeMs - Date.parse(startedAt)) / millisecondsInMinute),
    );
    return t('wizard.records.summary', {age, durationS});
  };
}

const styles = StyleSheet.create({title: {padding: PAGE_MARGIN}});
