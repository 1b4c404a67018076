import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Draft} from '../../models/draft';
import {useServices, useUserServices} from '../ServicesContext';
import {Notice} from '../ui/Notice';

/** Explains why the phone gives no precise position. Renders nothing if it does. */
export function LocationNotice({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const {permissions} = useServices().device;
  const problem = useStore(
    useUserServices().draft.position.store,
    state => state.problem,
  );
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => permissions.openSettings(),
  };
  return (
    problem && (
      <Notice
        tone="warning"
        icon={MapPinOff}
        title={t(`wizard.position.${problem}Title`)}
        message={
          draft.position && problem !== 'approximate'
            ? t('wizard.position.keptMessage')
            : t(`wizard.position.${problem}Message`)
        }
        action={problem === 'unavailable' ? undefined : settingsAction}
      />
    )
  );
}
