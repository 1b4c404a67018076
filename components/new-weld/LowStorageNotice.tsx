import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../ServicesContext';
import {Notice} from '../ui/Notice';

/** Five photos and their temporary copies, with a wide margin for other apps. */
const MIN_FREE_BYTES = 100 * 1024 ** 2;

export function LowStorageNotice() {
  const {t} = useTranslation();
  const {appLifecycle, crashReporter, files} = useServices().device;
  const [isLow, setIsLow] = useState(false);

  useEffect(() => {
    const checkStorage = () =>
      files.getFreeBytes().then(
        freeBytes => setIsLow(freeBytes < MIN_FREE_BYTES),
        () => crashReporter.reportFailure('storage', 'free_bytes'),
      );
    void checkStorage();
    return appLifecycle.watchForeground(checkStorage);
  }, [appLifecycle, crashReporter, files]);

  return (
    isLow && (
      <Notice
        tone="warning"
        icon={HardDrive}
        title={t('wizard.storage.lowTitle')}
        message={t('wizard.storage.lowMessage')}
      />
    )
  );
}
