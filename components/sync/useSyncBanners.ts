import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useUserServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';

/** Shows one banner for each run of uploads, with its most important result. */
export function useSyncBanners() {
  const {t} = useTranslation();
  const {sync} = useUserServices();

  useEffect(
    () =>
      sync.watchOutcomes(outcome => {
        if (outcome.rejectedItemCount > 0) {
          showBanner({
            tone: 'failed',
            title: t('sync.banner.rejectedTitle'),
            message: t('sync.banner.rejected'),
          });
        } else if (outcome.failedItemCount > 0) {
          showBanner({
            tone: 'warning',
            title: t('sync.banner.failedTitle'),
            message: t('sync.banner.failed'),
          });
        } else {
          showBanner({
            tone: 'ok',
            message: t('sync.banner.synced', {count: outcome.syncedWeldCount}),
          });
        }
      }),
    [sync, t],
  );
}
