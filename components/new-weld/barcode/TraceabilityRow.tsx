import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {findBarcodeProblem, formatBarcode} from '../../../models/barcode';
import {setTraceabilityCode, type Draft} from '../../../models/draft';
import {useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {LabeledValue} from '../../ui/LabeledValue';

type Props = {draft: Draft; onUseAsBarcode: (code: string) => void};

export function TraceabilityRow({draft, onUseAsBarcode}: Props) {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const code = draft.traceabilityCode;
  if (code === null) {
    return null;
  }
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.value}>
          <LabeledValue
            isWide
            label={t('wizard.barcode.traceability')}
            value={formatBarcode(code)}
          />
        </View>
        <IconButton
          icon={X}
          label={t('wizard.barcode.removeTraceability')}
          onPress={() =>
            draftService.update(current => setTraceabilityCode(current, null))
          }
        />
      </View>
      {!draft.barcode && findBarcodeProblem(code) === null && (
        <Button
          isCompact
          variant="link"
          label={t('wizard.barcode.useAsBarcode')}
          onPress={() => onUseAsBarcode(code)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
});
