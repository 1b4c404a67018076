import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';

import {useServices} from '../ServicesContext';
import {Notice} from '../ui/Notice';

export function CameraDeniedNotice({message}: {message: string}) {
  const {t} = useTranslation();
  const {permissions} = useServices().device;
  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      title={t('wizard.camera.deniedTitle')}
      message={message}
      action={{
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
