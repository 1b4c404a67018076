import {useIsFocused} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Weld} from '../../../models/api';
import {
  formatCoordinate,
  getDistanceM,
  type Position,
} from '../../../models/geo';
import {getPosition, isPositionInaccurate} from '../../../models/weld';
import {useFormat} from '../../../translation/useFormat';
import {useSettingsAction} from '../../hooks/useSettingsAction';
import {MiniMap} from '../../map/MiniMap';
import {useOwnPosition} from '../../map/useOwnPosition';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Section} from '../../ui/SectionLabel';
import {Text} from '../../ui/Text';

const METERS_IN_KILOMETER = 1000;

type Props = {weld: Weld; isActive: boolean};

export function WeldPosition({weld, isActive}: Props) {
  const {t} = useTranslation();
  const position = getPosition(weld);
  if (!position) {
    return (
      <Section title={t('weldDetail.positionTitle')}>
        <Notice
          tone="neutral"
          icon={MapPinOff}
          message={t('weldDetail.noPosition')}
        />
      </Section>
    );
  }

  const accuracy =
    weld.gpsAccuracyM === null ? null : Math.ceil(weld.gpsAccuracyM);
  const coordinates = formatCoordinate(position);
  return (
    <Section
      title={t('weldDetail.positionTitle')}
      accessory={
        <Text selectable variant="detail" color="secondary">
          {accuracy === null ? coordinates : `${coordinates} · ±${accuracy} m`}
        </Text>
      }
    >
      <MiniMap weld={weld} />
      {isPositionInaccurate(weld.gpsAccuracyM) && (
        <Notice
          tone="warning"
          icon={LocateOff}
          message={t('weldDetail.inaccuratePosition', {accuracy})}
        />
      )}
      <DistanceFromHere position={position} isActive={isActive} />
    </Section>
  );
}

type DistanceProps = {position: Position; isActive: boolean};

function DistanceFromHere({position, isActive}: DistanceProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const settingsAction = useSettingsAction();
  const isFocused = useIsFocused();
  const {fix, error, requestPosition} = useOwnPosition(isActive && isFocused);
  const [isRequested, setIsRequested] = useState(false);

  if (fix && !error) {
    const distanceM = Math.round(getDistanceM(fix, position));
    const distance =
      distanceM < METERS_IN_KILOMETER
        ? `${distanceM} m`
        : `${formatNumber(distanceM / METERS_IN_KILOMETER)} km`;
    return (
      <Notice
        tone="accent"
        icon={LocateFixed}
        message={t('weldDetail.distance', {distance})}
      />
    );
  }
  if (error && isRequested) {
    const action = {
      label: settingsAction.label,
      onPress: () => {
        setIsRequested(false);
        settingsAction.onPress();
      },
    };
    return (
      <Notice
        tone="warning"
        icon={LocateOff}
        message={t(`weldDetail.locationErrors.${error}`)}
        action={error === 'denied' ? action : undefined}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      icon={LocateFixed}
      label={t('weldDetail.showDistance')}
      isBusy={isRequested}
      onPress={() => {
        setIsRequested(true);
        void requestPosition();
      }}
    />
  );
}
