import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {NearbyUnit} from '../../models/weldingUnit';
import {useTheme} from '../../stylesheets/theme';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {Notice} from '../ui/Notice';
import {SectionLabel} from '../ui/SectionLabel';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {SignalBars} from './SignalBars';
import {useNearbyUnits} from './useNearbyUnits';

export function NearbyUnits() {
  const {t} = useTranslation();
  const {units, hasFailed, restartScan} = useNearbyUnits();
  const currentId = useStore(
    useServices().unit.store,
    state => state.unit?.peripheralId,
  );
  const otherUnits = units.filter(unit => unit.peripheralId !== currentId);

  return (
    <>
      <SectionLabel
        isInList
        title={t('pairing.nearby')}
        accessory={!hasFailed && <SearchIndicator />}
      />
      {otherUnits.map(unit => (
        <UnitRow key={unit.peripheralId} unit={unit} />
      ))}
      <View style={styles.footer}>
        {hasFailed ? (
          <Notice
            tone="failed"
            icon={CircleAlert}
            message={t('pairing.scanFailed')}
            action={{label: t('pairing.searchAgain'), onPress: restartScan}}
          />
        ) : (
          <Text variant="detail" color="secondary">
            {t('pairing.emptyHint')}
          </Text>
        )}
      </View>
    </>
  );
}

function SearchIndicator() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.line}>
      <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
      <Text variant="detail" color="secondary">
        {t('pairing.searching')}
      </Text>
    </View>
  );
}

function UnitRow({unit}: {unit: NearbyUnit}) {
  const {t} = useTranslation();
  const driver = useServices().unit;
  const name = unit.name ?? t('pairing.unnamedUnit');
  return (
    <ListRow
      title={name}
      leading={
        <Tile size={52}>
          <Icon icon={PlugZap} color="accent" size={26} />
        </Tile>
      }
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('pairing.connect')}
          aria-label={t('pairing.connectTo', {name})}
          onPress={() => driver.connect(unit)}
        />
      }
    >
      <View style={styles.line}>
        {unit.rssi !== null && <SignalBars rssi={unit.rssi} />}
        <Text variant="detail" color="secondary" style={styles.serial}>
          {unit.serial}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  serial: {flexShrink: 1},
  footer: {padding: PAGE_MARGIN},
});
