import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  findBarcodeProblem,
  MAX_TRACEABILITY_CODE_LENGTH,
  normalizeTypedBarcode,
  normalizeTypedTraceabilityCode,
} from '../../../models/barcode';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Screen, ScrollContent} from '../../ui/Screen';
import {TextField} from '../../ui/TextField';
import {StepFooter} from '../StepFooter';

export type TypedLabels = {barcode: string; traceabilityCode: string};

type Props = {
  values: TypedLabels;
  onChange: (values: TypedLabels) => void;
  onSubmit: (barcode: string, traceabilityCode: string | null) => void;
  onBack: () => void;
};

export function BarcodeForm({values, onChange, onSubmit, onBack}: Props) {
  const {t} = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasLetterKeys, setHasLetterKeys] = useState(false);
  const barcode = normalizeTypedBarcode(values.barcode);
  const traceabilityCode = normalizeTypedTraceabilityCode(
    values.traceabilityCode,
  );
  const problem = findBarcodeProblem(barcode);
  const isTraceabilityTooLong =
    traceabilityCode.length > MAX_TRACEABILITY_CODE_LENGTH;

  function submitLabels(isProblemAccepted: boolean) {
    setIsSubmitted(true);
    if ((problem === null || isProblemAccepted) && !isTraceabilityTooLong) {
      onSubmit(barcode, traceabilityCode || null);
    }
  }

  return (
    <Screen
      footer={
        <StepFooter
          onBack={onBack}
          label={t('wizard.barcode.use')}
          onPress={() => submitLabels(false)}
        />
      }
    >
      <ScrollContent>
        <TextField
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          inputMode={hasLetterKeys ? 'text' : 'numeric'}
          label={t('wizard.barcode.fieldLabel')}
          hint={t('wizard.barcode.fieldHint')}
          error={
            isSubmitted && problem
              ? t(`wizard.barcode.problem.${problem}`, {length: barcode.length})
              : undefined
          }
          accessory={
            !hasLetterKeys && (
              <IconButton
                icon={CaseSensitive}
                label={t('wizard.barcode.letters')}
                onPress={() => setHasLetterKeys(true)}
              />
            )
          }
          value={values.barcode}
          onChangeText={text => onChange({...values, barcode: text})}
          onSubmitEditing={() => submitLabels(false)}
        />
        {isSubmitted && problem === 'checkDigit' && (
          <Button
            variant="secondary"
            label={t('wizard.barcode.keepUnknown')}
            onPress={() => submitLabels(true)}
          />
        )}
        <TextField
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          label={t('wizard.barcode.traceabilityOptional')}
          hint={t('wizard.barcode.traceabilityHint')}
          error={
            isTraceabilityTooLong
              ? t('common.tooLong', {max: MAX_TRACEABILITY_CODE_LENGTH})
              : undefined
          }
          value={values.traceabilityCode}
          onChangeText={text => onChange({...values, traceabilityCode: text})}
          onSubmitEditing={() => submitLabels(false)}
        />
      </ScrollContent>
    </Screen>
  );
}
