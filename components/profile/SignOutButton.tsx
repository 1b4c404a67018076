import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import {useUnsentWork} from './useUnsentWork';

type Props = {label?: string; variant?: 'primary' | 'secondary'};

/** Signs out at once, or after a warning if the phone holds unsent work. */
export function SignOutButton({label, variant = 'secondary'}: Props) {
  const {t} = useTranslation();
  const {session} = useServices();
  const unsentCount = useUnsentWork().weldCount;
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={LogOut}
        label={label ?? t('profile.signOut')}
        onPress={() =>
          unsentCount > 0 ? setIsWarningOpen(true) : session.signOut()
        }
      />
      {isWarningOpen && (
        <Dialog
          title={t('sync.unsentWelds', {count: unsentCount})}
          message={t('profile.signOutUnsent')}
          confirmLabel={t('profile.signOutAnyway')}
          cancelLabel={t('profile.staySignedIn')}
          onConfirm={() => session.signOut()}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
