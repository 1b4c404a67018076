import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Draft} from '../../models/draft';
import {useUserServices} from '../ServicesContext';
import {Dialog} from '../ui/Dialog';
import {showBanner} from '../ui/showBanner';

/** Discards `draft`, after a confirmation if it holds a record. Render `dialog`. */
export function useDiscardDraft(draft: Draft, onDiscarded?: () => void) {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardDraft() {
    try {
      const isDiscarded = await draftService.discard(draft);
      // A record that arrived in the meantime needs the confirmation after all.
      setIsConfirming(!isDiscarded);
      if (isDiscarded) {
        onDiscarded?.();
      }
    } catch {
      setIsConfirming(false);
      showBanner({tone: 'failed', message: t('wizard.storage.failed')});
    }
  }

  return {
    requestDiscard: () =>
      draft.record ? setIsConfirming(true) : discardDraft(),
    dialog: isConfirming && draft.record && (
      <Dialog
        isDestructive
        title={t('wizard.leave.confirmTitle', {
          weldNo: draft.record.unitWeldNo,
        })}
        message={t('wizard.leave.confirmMessage')}
        confirmLabel={t('wizard.leave.confirm')}
        cancelLabel={t('wizard.leave.cancel')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
