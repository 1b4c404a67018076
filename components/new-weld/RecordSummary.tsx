import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {parseBarcode} from '../../models/barcode';
import type {Draft} from '../../models/draft';
import {Text} from '../ui/Text';
import {JointSchematic} from '../welds/JointSchematic';
import {OutcomeBadge} from '../welds/OutcomeBadge';
import {useComponentName} from '../welds/useComponentName';

/** The fitting and the unit's values, as Weld detail will show them. */
export function RecordSummary({draft: {barcode, record}}: {draft: Draft}) {
  const {t} = useTranslation();
  const getComponentName = useComponentName();
  if (!barcode || !record) {
    return null;
  }
  const fitting = parseBarcode(barcode.code);
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {getComponentName(fitting)}
        </Text>
        <View style={styles.result}>
          <OutcomeBadge outcome={record.result} errorCode={record.errorCode} />
          <Text color="secondary">
            {t('wizard.records.name', {weldNo: record.unitWeldNo})}
          </Text>
        </View>
      </View>
      <JointSchematic weld={{...record, ...fitting}} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: {gap: 6},
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
});
