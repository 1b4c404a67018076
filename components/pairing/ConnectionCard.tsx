import type {LucideIcon} from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {UnitConnection} from '../../services/welding-unit/UnitDriver';
import {PAGE_MARGIN, SOLID_COLORS, type Tone} from '../../stylesheets/tokens';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {useAnnouncement} from '../ui/useAnnouncement';

const APPEARANCES: Record<
  UnitConnection['phase'],
  {tone: Tone; icon: LucideIcon}
> = {
  disconnected: {tone: 'neutral', icon: Bluetooth},
  connecting: {tone: 'accent', icon: BluetoothSearching},
  reconnecting: {tone: 'warning', icon: BluetoothSearching},
  connected: {tone: 'ok', icon: BluetoothConnected},
  error: {tone: 'failed', icon: BluetoothOff},
};

export function ConnectionCard() {
  const {t} = useTranslation();
  const driver = useServices().unit;
  const {unit, connection} = useStore(driver.store);
  const {phase} = connection;
  const {tone, icon} = APPEARANCES[phase];
  const title = t(`pairing.phase.${phase}`);
  useAnnouncement(title);
  const name = [unit?.name, unit?.serial].filter(Boolean).join(' · ');
  const unitText =
    phase === 'disconnected' ? t('pairing.lastUsed', {name}) : name;

  return (
    <Card tone={tone} style={styles.card}>
      <View style={[styles.circle, {backgroundColor: SOLID_COLORS[tone]}]}>
        <Icon icon={icon} color="onSolid" size={34} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {unit ? unitText : t('pairing.chooseUnit')}
      </Text>
      {connection.phase === 'error' && (
        <Text variant="detail" align="center">
          {t(`pairing.error.${connection.reason}`)}
        </Text>
      )}
      {unit &&
        (phase === 'disconnected' || phase === 'error' ? (
          <Button
            variant="onCard"
            label={
              phase === 'error' ? t('common.tryAgain') : t('pairing.connect')
            }
            onPress={() => driver.connect(unit)}
            style={styles.action}
          />
        ) : (
          <Button
            variant="onCard"
            label={
              phase === 'connected'
                ? t('pairing.disconnect')
                : t('common.cancel')
            }
            onPress={() => driver.disconnect()}
            style={styles.action}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 4,
    margin: PAGE_MARGIN,
    marginBottom: 8,
    padding: 24,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: 36,
  },
  action: {alignSelf: 'stretch', marginTop: 12},
});
