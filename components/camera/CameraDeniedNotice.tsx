import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';

import {useSettingsAction} from '../hooks/useSettingsAction';
import {Notice} from '../ui/Notice';

export function CameraDeniedNotice({message}: {message: string}) {
  const {t} = useTranslation();
  const settingsAction = useSettingsAction();
  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      title={t('wizard.camera.deniedTitle')}
      message={message}
      action={settingsAction}
    />
  );
}
