import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {UnitBaseline} from '../../../models/draft';
import {getWeldPhase, type WeldPhase} from '../../../models/draftRecord';
import {getConnectedUnit} from '../../../services/welding-unit/UnitDriver';
import {useServices, useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Screen, ScrollContent} from '../../ui/Screen';
import {CoolingNotice} from '../CoolingNotice';
import {FittingCard} from '../FittingCard';
import {RecordSummary} from '../RecordSummary';
import {StepFooter} from '../StepFooter';
import type {StepProps} from '../stepProps';
import {RecordPicker} from './RecordPicker';
import {WeldProgress} from './WeldProgress';
import {WeldStatusLines} from './WeldStatusLines';

export function WeldStep({
  draft,
  isSubviewOpen,
  setSubviewOpen,
  onBack,
}: StepProps) {
  const {t} = useTranslation();
  const unitState = useStore(useServices().unit.store);
  const connected = getConnectedUnit(unitState);
  const phase = getWeldPhase(draft, connected);
  const needsChoice =
    phase === 'counterReset' ||
    phase === 'recordMissing' ||
    (phase === 'waiting' && draft.baseline?.wasWelding);

  if (isSubviewOpen && !draft.record) {
    return <RecordPicker onBack={onBack} />;
  }
  return (
    <Screen
      footer={
        <WeldFooter
          phase={phase}
          onBack={onBack}
          onChooseRecord={needsChoice ? () => setSubviewOpen(true) : undefined}
        />
      }
    >
      <ScrollContent>
        {draft.record ? (
          <>
            <RecordSummary draft={draft} />
            <CoolingNotice draft={draft} />
          </>
        ) : (
          <>
            {draft.barcode && <FittingCard barcode={draft.barcode.code} />}
            {draft.baseline && (
              <BaselineNotice phase={phase} baseline={draft.baseline} />
            )}
            <WeldProgress
              phase={phase}
              status={connected?.status}
              isReconnecting={
                draft.baseline !== null &&
                unitState.connection.phase === 'reconnecting'
              }
            />
            <WeldStatusLines draft={draft} />
            {connected && phase !== 'welding' && !needsChoice && (
              <Button
                variant="secondary"
                icon={ListChecks}
                label={t('wizard.records.open')}
                onPress={() => setSubviewOpen(true)}
              />
            )}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

type FooterProps = {
  phase: WeldPhase;
  onBack: () => void;
  /** Given when choosing a record is the likely way forward. */
  onChooseRecord?: () => void;
};

function WeldFooter({phase, onBack, onChooseRecord}: FooterProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draftService = useUserServices().draft;
  if (onChooseRecord) {
    return (
      <StepFooter
        onBack={onBack}
        label={t('wizard.records.open')}
        onPress={onChooseRecord}
      />
    );
  }
  if (phase === 'disconnected' || phase === 'otherUnit') {
    return (
      <StepFooter
        onBack={onBack}
        label={t('wizard.weld.connect')}
        onPress={() => navigation.navigate('Pairing')}
      />
    );
  }
  const pendingLabel =
    phase === 'welding' ? t('wizard.weld.running') : t('wizard.weld.pending');
  return (
    <StepFooter
      onBack={onBack}
      label={phase === 'recorded' ? t('wizard.weld.next') : pendingLabel}
      isDisabled={phase !== 'recorded'}
      onPress={() => draftService.goToStep('position')}
    />
  );
}

/** Explains why a record will not be accepted by itself. */
function BaselineNotice({
  phase,
  baseline,
}: {
  phase: WeldPhase;
  baseline: UnitBaseline;
}) {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const {serial, weldNo} = baseline;

  if (
    baseline.wasWelding &&
    (phase === 'startedEarlier' || phase === 'waiting')
  ) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t('wizard.weld.startedEarlier', {weldNo})}
      />
    );
  }
  if (
    phase === 'otherUnit' ||
    phase === 'counterReset' ||
    phase === 'recordMissing'
  ) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        message={t(`wizard.weld.${phase}`, {serial, weldNo: weldNo + 1})}
        action={{
          label: t('wizard.weld.waitForNext'),
          onPress: () => draftService.resetBaseline(),
        }}
      />
    );
  }
  return null;
}
