import {useNavigation} from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useStore} from 'zustand';

import {usePermission} from '../hooks/usePermission';
import {useSettingsAction} from '../hooks/useSettingsAction';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {Screen} from '../ui/Screen';
import {SkeletonRows} from '../ui/SkeletonRows';
import {ConnectionCard} from './ConnectionCard';
import {NearbyUnits} from './NearbyUnits';
import {useIsUnitConnected} from './useIsUnitConnected';

export function PairingScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const driver = useServices().unit;
  const isConnected = useIsUnitConnected();
  const isOpenedFromWizard = navigation
    .getState()
    ?.routes.some(route => route.name === 'NewWeld');
  useEffect(() => driver.acquire(), [driver]);

  return (
    <Screen
      header={<Header title={t('pairing.title')} />}
      footer={
        isConnected &&
        isOpenedFromWizard && (
          <Button
            label={t('pairing.backToWeld')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <PairingContent />
    </Screen>
  );
}

function PairingContent() {
  const {t} = useTranslation();
  const {unit} = useServices();
  const settingsAction = useSettingsAction();
  const permission = usePermission('bluetooth');
  const radioState = useStore(unit.store, state => state.bluetooth);
  const state =
    permission === 'denied' && radioState !== 'unsupported'
      ? 'denied'
      : radioState;

  if (permission === 'pending' || state === null) {
    return <SkeletonRows rowCount={3} />;
  }
  if (state !== 'on') {
    return (
      <EmptyState
        icon={BluetoothOff}
        tone="warning"
        title={t(`pairing.bluetooth.${state}Title`)}
        message={t(`pairing.bluetooth.${state}Message`)}
      >
        {state === 'denied' && <Button {...settingsAction} />}
      </EmptyState>
    );
  }
  return (
    <ScrollView>
      <ConnectionCard />
      <NearbyUnits />
    </ScrollView>
  );
}
