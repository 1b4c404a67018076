import {useTranslation} from 'react-i18next';

import {useServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';

/** The label and handler of a control that opens the app's page in the system settings. */
export function useSettingsAction() {
  const {t} = useTranslation();
  const {permissions} = useServices().device;
  return {
    label: t('common.openSettings'),
    onPress() {
      permissions
        .openSettings()
        .catch(() =>
          showBanner({tone: 'failed', message: t('errors.unknown')}),
        );
    },
  };
}
