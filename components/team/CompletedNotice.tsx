import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {useFormat} from '../../translation/useFormat';
import {useCurrentProject} from '../projects/ProjectProvider';
import {Notice} from '../ui/Notice';

/** Explains why a completed project offers no changes. */
export function CompletedNotice({onReopen}: {onReopen: () => void}) {
  const {t} = useTranslation();
  const {completedAt, role, timeZone} = useCurrentProject();
  const {formatDate} = useFormat(timeZone);
  if (completedAt === null) {
    return null;
  }
  return (
    <Notice
      isStrip
      tone="accent"
      icon={Lock}
      message={t('completion.readOnly', {date: formatDate(completedAt)})}
      action={
        role === 'manager'
          ? {label: t('completion.reopen'), onPress: onReopen}
          : undefined
      }
    />
  );
}
