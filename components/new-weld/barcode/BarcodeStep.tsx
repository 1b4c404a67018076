import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lock from 'lucide-react-native/icons/lock';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {isFittingCode} from '../../../models/barcode';
import {PAGE_MARGIN} from '../../../stylesheets/tokens';
import {BarcodeScanner} from '../../camera/BarcodeScanner';
import {useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {IconLine} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {FittingCard} from '../FittingCard';
import {LowStorageNotice} from '../LowStorageNotice';
import {StepFooter} from '../StepFooter';
import type {StepProps} from '../stepProps';
import {StepTitle} from '../StepTitle';
import {BarcodeForm, type TypedLabels} from './BarcodeForm';
import {RepeatNotice} from './RepeatNotice';
import {TraceabilityRow} from './TraceabilityRow';
import {useLabelCapture} from './useLabelCapture';
import {useRepeatWarning} from './useRepeatWarning';

const SCANNER_HEIGHT_SHARE = 0.36;
/** After a read, the camera only looks for a second label and leaves room for warnings. */
const REDUCED_SCANNER_HEIGHT_SHARE = 0.2;

export function BarcodeStep({
  draft,
  isSubviewOpen,
  setSubviewOpen,
  onBack,
}: StepProps) {
  const {t} = useTranslation();
  const {height: windowHeight} = useWindowDimensions();
  const draftService = useUserServices().draft;
  const {isRescanning, startRescan, captureScan, captureCode} =
    useLabelCapture();
  // Kept here, so that leaving the form does not lose what was typed.
  const [typedLabels, setTypedLabels] = useState<TypedLabels | null>(null);
  const repeatWarning = useRepeatWarning(draft);
  const isLocked = draft.record !== null;
  const code = isRescanning && !isLocked ? undefined : draft.barcode?.code;
  const warning = code !== undefined && !isLocked ? repeatWarning : null;
  const confirmKey = warning?.isProbablySameJoint
    ? 'confirmProbable'
    : 'confirm';

  if (isSubviewOpen && !isLocked) {
    return (
      <BarcodeForm
        values={
          typedLabels ?? {
            barcode: code ?? '',
            traceabilityCode: isRescanning ? '' : draft.traceabilityCode ?? '',
          }
        }
        onChange={setTypedLabels}
        onBack={onBack}
        onSubmit={async (barcode, traceabilityCode) => {
          await captureCode(barcode, traceabilityCode);
          setTypedLabels(null);
          setSubviewOpen(false);
        }}
      />
    );
  }
  return (
    <Screen
      footer={
        <StepFooter
          onBack={onBack}
          label={
            warning
              ? t(`wizard.repeat.${confirmKey}`)
              : t('wizard.barcode.next')
          }
          isDisabled={code === undefined}
          onPress={() => draftService.goToStep('weld')}
        />
      }
    >
      <ScrollView>
        {!isLocked && (
          <BarcodeScanner
            onScan={captureScan}
            hasRead={code !== undefined}
            deniedMessage={t('wizard.camera.deniedBeforeWeld')}
            instructions={
              code === undefined && (
                <StepTitle
                  title={t('wizard.barcode.title')}
                  hint={t('wizard.barcode.hint')}
                />
              )
            }
            style={{
              height:
                windowHeight *
                (code === undefined
                  ? SCANNER_HEIGHT_SHARE
                  : REDUCED_SCANNER_HEIGHT_SHARE),
            }}
          />
        )}
        <View style={styles.content}>
          {code !== undefined && <ReadCode code={code} />}
          {warning && <RepeatNotice warning={warning} />}
          <LowStorageNotice />
          {!isRescanning && (
            <TraceabilityRow
              draft={draft}
              onUseAsBarcode={barcode => captureCode(barcode, null)}
            />
          )}
          {isLocked ? (
            <Notice
              tone="neutral"
              icon={Lock}
              message={t('wizard.barcode.locked')}
            />
          ) : (
            <View style={styles.actions}>
              {code !== undefined && (
                <Button
                  isCompact
                  variant="secondary"
                  icon={ScanBarcode}
                  label={t('wizard.barcode.scanAgain')}
                  onPress={startRescan}
                  style={styles.action}
                />
              )}
              <Button
                isCompact
                variant="secondary"
                icon={Keyboard}
                label={t('wizard.barcode.typeInstead')}
                onPress={() => setSubviewOpen(true)}
                style={styles.action}
              />
            </View>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

function ReadCode({code}: {code: string}) {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" style={styles.readCode}>
      <FittingCard barcode={code} />
      {isFittingCode(code) ? (
        <IconLine
          isStrong
          icon={CircleCheck}
          color="ok"
          text={t('wizard.barcode.valid')}
        />
      ) : (
        <IconLine
          isStrong
          icon={Info}
          color="warning"
          text={t('wizard.barcode.raw')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: 12, padding: PAGE_MARGIN},
  readCode: {gap: 10},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1, minHeight: 56},
});
