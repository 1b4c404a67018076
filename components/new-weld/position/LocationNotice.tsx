import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Draft} from '../../../models/draft';
import {useSettingsAction} from '../../hooks/useSettingsAction';
import {useUserServices} from '../../ServicesContext';
import {Notice} from '../../ui/Notice';

/** Explains why the phone gives no precise position. Renders nothing if it does. */
export function LocationNotice({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const settingsAction = useSettingsAction();
  const problem = useStore(
    useUserServices().draft.position.store,
    state => state.problem,
  );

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
