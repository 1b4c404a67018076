import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {
  DRAFT_STEPS,
  isDraftEmpty,
  type Draft,
  type DraftStep,
} from '../../models/draft';
import {useServices, useUserServices} from '../ServicesContext';
import {Menu} from '../ui/Menu';
import {Notice} from '../ui/Notice';
import {BarcodeStep} from './barcode/BarcodeStep';
import {PhotosStep} from './photos/PhotosStep';
import {PositionStep} from './position/PositionStep';
import {PrepareStep} from './prepare/PrepareStep';
import {ReviewStep} from './review/ReviewStep';
import type {StepProps} from './stepProps';
import {useDiscardDraft} from './useDiscardDraft';
import {useWizardExit} from './useWizardExit';
import {WeldStep} from './weld/WeldStep';
import {WizardHeader} from './WizardHeader';

export const Wizard = memo(function Steps({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const {screenLock} = useServices().device;
  const draftService = useUserServices().draft;
  const isWriteFailing = useStore(
    draftService.store,
    state => state.isWriteFailing,
  );
  const [subviewStep, setSubviewStep] = useState<DraftStep | null>(null);
  const [isLeaveMenuOpen, setIsLeaveMenuOpen] = useState(false);
  const exitWizard = useWizardExit(draft.project.id, goBack);
  const discard = useDiscardDraft(draft, () => exitWizard('previous'));
  const isAwaitingRecord = draft.record === null;

  useEffect(() => draftService.openWizard(), [draftService]);
  useEffect(
    () => (isAwaitingRecord ? screenLock.keepAwake() : undefined),
    [isAwaitingRecord, screenLock],
  );
  if (subviewStep !== null && subviewStep !== draft.step) {
    setSubviewStep(null);
  }

  function requestClose() {
    if (isDraftEmpty(draft)) {
      discard.requestDiscard();
    } else {
      setIsLeaveMenuOpen(true);
    }
  }

  function goBack() {
    const previousStep = DRAFT_STEPS[DRAFT_STEPS.indexOf(draft.step) - 1];
    if (subviewStep) {
      setSubviewStep(null);
    } else if (previousStep) {
      void draftService.goToStep(previousStep);
    } else {
      requestClose();
    }
  }

  const stepProps: StepProps = {
    draft,
    isSubviewOpen: subviewStep !== null,
    setSubviewOpen: isOpen => setSubviewStep(isOpen ? draft.step : null),
    onBack: goBack,
  };

  return (
    <View style={styles.wizard}>
      <WizardHeader draft={draft} onClose={requestClose} />
      {isWriteFailing && (
        <Notice
          isStrip
          tone="failed"
          icon={HardDrive}
          message={t('wizard.storage.writeFailing')}
          action={{
            label: t('common.retry'),
            onPress: () => draftService.retryWrite(),
          }}
        />
      )}
      {draft.step === 'prepare' && <PrepareStep {...stepProps} />}
      {draft.step === 'barcode' && <BarcodeStep {...stepProps} />}
      {draft.step === 'weld' && <WeldStep {...stepProps} />}
      {draft.step === 'position' && <PositionStep {...stepProps} />}
      {draft.step === 'photos' && <PhotosStep {...stepProps} />}
      {draft.step === 'review' && (
        <ReviewStep {...stepProps} onSaved={() => exitWizard('live')} />
      )}
      {isLeaveMenuOpen && (
        <Menu
          title={t('wizard.leave.title')}
          items={[
            {
              icon: Clock,
              label: t('wizard.leave.keep'),
              onPress: () => exitWizard('previous'),
            },
            {
              icon: Trash,
              label: t('wizard.leave.discard'),
              isDestructive: true,
              onPress: discard.requestDiscard,
            },
          ]}
          onClose={() => setIsLeaveMenuOpen(false)}
        />
      )}
      {discard.dialog}
    </View>
  );
});

const styles = StyleSheet.create({wizard: {flex: 1}});
