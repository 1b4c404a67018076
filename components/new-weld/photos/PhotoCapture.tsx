import Camera from 'lucide-react-native/icons/camera';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {PhotoCamera} from '../../../services/device/cameraViews';
import {Viewfinder} from '../../camera/Viewfinder';
import {useServices, useUserServices} from '../../ServicesContext';
import {InlineError} from '../../ui/InlineError';
import {Screen} from '../../ui/Screen';
import {StepFooter} from '../StepFooter';

export function PhotoCapture({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {haptics, PhotoCameraView} = useServices().device;
  const draftService = useUserServices().draft;
  const camera = useRef<PhotoCamera>(null);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>(
    'ready',
  );

  async function capturePhoto() {
    if (!camera.current) {
      return;
    }
    setStatus('capturing');
    try {
      await draftService.addPhoto(await camera.current.takePhoto());
      haptics.triggerHaptic('selection');
      onClose();
    } catch {
      haptics.triggerHaptic('error');
      setStatus('failed');
    }
  }

  return (
    <Screen
      isFullWidth
      footer={
        <>
          {status === 'failed' && (
            <InlineError message={t('wizard.photos.captureFailed')} />
          )}
          <StepFooter
            onBack={onClose}
            icon={Camera}
            label={t('wizard.photos.shutter')}
            isBusy={status === 'capturing'}
            onPress={capturePhoto}
          />
        </>
      }
    >
      <Viewfinder
        style={styles.camera}
        renderCamera={cameraProps => (
          <PhotoCameraView {...cameraProps} ref={camera} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({camera: {flex: 1}});
