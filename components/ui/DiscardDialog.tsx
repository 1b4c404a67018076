import {useTranslation} from 'react-i18next';

import {Dialog} from './Dialog';

type Props = {onDiscard: () => void; onKeepEditing: () => void};

/** Asks before typed input is dropped. */
export function DiscardDialog({onDiscard, onKeepEditing}: Props) {
  const {t} = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
