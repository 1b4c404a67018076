import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_PHOTO_COUNT} from '../../../models/draft';
import {CameraDeniedNotice} from '../../camera/CameraDeniedNotice';
import {usePermission} from '../../hooks/usePermission';
import {useServices, useUserServices} from '../../ServicesContext';
import {InlineError} from '../../ui/InlineError';
import {Screen, ScrollContent} from '../../ui/Screen';
import {CoolingNotice} from '../CoolingNotice';
import {ResultNotice} from '../ResultNotice';
import {StepFooter} from '../StepFooter';
import type {StepProps} from '../stepProps';
import {StepTitle} from '../StepTitle';
import {PhotoCapture} from './PhotoCapture';
import {PhotoGrid} from './PhotoGrid';

export function PhotosStep({
  draft,
  isSubviewOpen,
  setSubviewOpen,
  onBack,
}: StepProps) {
  const {t} = useTranslation();
  const {haptics} = useServices().device;
  const draftService = useUserServices().draft;
  const permission = usePermission('camera');
  const [wasReviewRefused, setWasReviewRefused] = useState(false);
  const hasPhoto = draft.photos.length > 0;

  function openReview() {
    if (hasPhoto) {
      void draftService.goToStep('review');
    } else {
      haptics.triggerHaptic('warning');
      setWasReviewRefused(true);
    }
  }

  if (isSubviewOpen && permission === 'granted') {
    return <PhotoCapture onClose={() => setSubviewOpen(false)} />;
  }
  return (
    <Screen
      footer={
        <>
          {wasReviewRefused && !hasPhoto && (
            <InlineError message={t('wizard.photos.required')} />
          )}
          <StepFooter
            onBack={onBack}
            label={t('wizard.photos.next')}
            onPress={openReview}
          />
        </>
      }
      notice={<ResultNotice draft={draft} />}
    >
      <ScrollContent>
        <StepTitle
          title={t('wizard.photos.title')}
          hint={t('wizard.photos.hint', {max: MAX_PHOTO_COUNT})}
        />
        {permission === 'denied' && (
          <CameraDeniedNotice message={t('wizard.camera.deniedForPhotos')} />
        )}
        <PhotoGrid
          photos={draft.photos}
          canTakePhoto={permission !== 'denied'}
          onTakePhoto={() => setSubviewOpen(true)}
        />
        <CoolingNotice draft={draft} />
      </ScrollContent>
    </Screen>
  );
}
