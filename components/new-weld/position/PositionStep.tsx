import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Draft} from '../../../models/draft';
import {
  hasGoodPosition,
  POSITION_TIMEOUT_MS,
  type PositionSearch,
} from '../../../models/draftPosition';
import {formatCoordinate} from '../../../models/geo';
import {useDeviceTime} from '../../hooks/useDeviceTime';
import {useUserServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {Icon} from '../../ui/Icon';
import {Screen, ScrollContent} from '../../ui/Screen';
import {Text} from '../../ui/Text';
import {ResultNotice} from '../ResultNotice';
import {StatusRing} from '../StatusRing';
import {StepFooter} from '../StepFooter';
import type {StepProps} from '../stepProps';
import {StepTitle} from '../StepTitle';
import {LocationNotice} from './LocationNotice';

export function PositionStep({draft, onBack}: StepProps) {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const {problem, search} = useStore(draftService.position.store);
  // Waiting cannot help while the phone refuses a precise position.
  const isSearching = search !== null && problem === null;
  const nextLabel = draft.position
    ? t('wizard.position.next')
    : t('wizard.position.continueWithout');

  return (
    <Screen
      footer={
        <StepFooter
          onBack={onBack}
          label={isSearching ? t('wizard.position.pending') : nextLabel}
          isDisabled={isSearching}
          onPress={() => draftService.goToStep('photos')}
        />
      }
      notice={<ResultNotice draft={draft} />}
    >
      <ScrollContent>
        <StepTitle
          title={t('wizard.position.title')}
          hint={t('wizard.position.hint')}
        />
        <LocationNotice draft={draft} />
        {isSearching ? (
          <SearchRing draft={draft} search={search} />
        ) : (
          <>
            <PositionRing draft={draft} />
            {!problem && !hasGoodPosition(draft) && (
              <Text color="secondary" align="center">
                {draft.position
                  ? t('wizard.position.inaccurateMessage')
                  : t('wizard.position.noneMessage')}
              </Text>
            )}
            <Button
              variant="secondary"
              icon={Locate}
              label={t('wizard.position.retry')}
              onPress={() => draftService.position.retry()}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function formatAccuracy({position}: Draft): string | undefined {
  return position ? `±${Math.ceil(position.accuracyM)} m` : undefined;
}

function SearchRing({draft, search}: {draft: Draft; search: PositionSearch}) {
  const {t} = useTranslation();
  const elapsedMs = useDeviceTime(1000) - search.startedAtMs;
  const isFixCurrent =
    draft.position !== null &&
    (!search.isRetry || draft.position.measuredAtMs >= search.startedAtMs);
  return (
    <StatusRing
      tone="accent"
      fraction={elapsedMs / POSITION_TIMEOUT_MS}
      icon={
        !isFixCurrent && (
          <Icon icon={Locate} color="accent" size={48} strokeWidth={1.7} />
        )
      }
      title={t('wizard.position.searching')}
      value={isFixCurrent ? formatAccuracy(draft) : undefined}
      caption={t('wizard.position.secondsLeft', {
        seconds: Math.ceil((POSITION_TIMEOUT_MS - elapsedMs) / 1000),
      })}
    />
  );
}

function PositionRing({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  if (!draft.position) {
    return (
      <StatusRing
        tone="warning"
        icon={
          <Icon icon={LocateOff} color="warning" size={48} strokeWidth={1.7} />
        }
        title={t('wizard.position.none')}
      />
    );
  }
  const isGood = hasGoodPosition(draft);
  return (
    <StatusRing
      tone={isGood ? 'ok' : 'warning'}
      fraction={1}
      title={isGood ? t('wizard.position.good') : t('wizard.position.rough')}
      value={formatAccuracy(draft)}
      caption={formatCoordinate(draft.position)}
    />
  );
}
