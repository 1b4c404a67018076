import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Draft} from '../../../models/draft';
import {useIsOnline, useServices, useUserServices} from '../../ServicesContext';
import {showBanner} from '../../ui/showBanner';

export function useSaveWeld(draft: Draft, onSaved: () => void) {
  const {t} = useTranslation();
  const {haptics} = useServices().device;
  const draftService = useUserServices().draft;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'ready' | 'saving' | 'failed'>('ready');

  async function saveWeld() {
    setStatus('saving');
    try {
      await draftService.save();
    } catch {
      haptics.triggerHaptic('error');
      setStatus('failed');
      return;
    }
    haptics.triggerHaptic('success');
    // Online, the upload's own banner follows within moments.
    if (!isOnline) {
      const weldNo = draft.record?.unitWeldNo;
      showBanner({
        tone: 'ok',
        message: t('wizard.review.savedOffline', {weldNo}),
      });
    }
    onSaved();
  }

  return {status, saveWeld};
}
