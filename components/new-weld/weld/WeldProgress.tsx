import type {LucideIcon} from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {WeldPhase} from '../../../models/draftRecord';
import type {UnitStatus} from '../../../models/weldingUnit';
import {TONE_COLORS, type Tone} from '../../../stylesheets/tokens';
import {useFormat} from '../../../translation/useFormat';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {formatCountdown} from '../formatCountdown';
import {StatusRing} from '../StatusRing';

const IDLE_STATES = {
  disconnected: {tone: 'warning', icon: BluetoothOff},
  reconnecting: {tone: 'warning', icon: BluetoothSearching},
  preparing: {tone: 'neutral', icon: Hourglass},
  waiting: {tone: 'accent', icon: PlugZap},
  reading: {tone: 'accent', icon: Download},
  needsRecord: {tone: 'warning', icon: ListChecks},
} satisfies Record<string, {tone: Tone; icon: LucideIcon}>;

function getIdleState(
  phase: WeldPhase,
  isReconnecting: boolean,
): keyof typeof IDLE_STATES {
  if (phase === 'disconnected') {
    return isReconnecting ? 'reconnecting' : phase;
  }
  return phase === 'preparing' || phase === 'waiting' || phase === 'reading'
    ? phase
    : 'needsRecord';
}

type Props = {
  phase: WeldPhase;
  status: UnitStatus | undefined;
  isReconnecting: boolean;
};

/** The ring of the weld step, with the unit's live values while it welds. */
export function WeldProgress({phase, status, isReconnecting}: Props) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();

  if (!status || (phase !== 'welding' && phase !== 'startedEarlier')) {
    const state = getIdleState(phase, isReconnecting);
    const {tone, icon} = IDLE_STATES[state];
    return (
      <StatusRing
        tone={tone}
        icon={
          <Icon
            icon={icon}
            color={TONE_COLORS[tone].color}
            size={48}
            strokeWidth={1.7}
          />
        }
        title={t(`wizard.weld.${state}`)}
        caption={t(`wizard.weld.${state}Hint`)}
      />
    );
  }
  const {elapsedS, plannedDurationS} = status;
  const values = [
    {label: t('wizard.weld.voltage'), value: status.voltageV, unit: 'V'},
    {label: t('wizard.weld.energy'), value: status.energyKJ, unit: 'kJ'},
    {label: t('wizard.weld.ambient'), value: status.ambientTempC, unit: '°C'},
  ];
  return (
    <>
      <StatusRing
        tone={phase === 'welding' ? 'accent' : 'warning'}
        fraction={elapsedS / Math.max(plannedDurationS, 1)}
        title={t('wizard.weld.welding')}
        value={formatCountdown(plannedDurationS - elapsedS)}
        caption={t('wizard.weld.remaining', {
          total: formatCountdown(plannedDurationS),
        })}
      />
      <View style={styles.values}>
        {values.map(({label, value, unit}) => (
          <View key={unit} style={styles.value}>
            <Text variant="captionStrong" color="accent">
              {label}
            </Text>
            <Text variant="heading" style={styles.number}>
              {value === null ? '–' : `${formatNumber(value)} ${unit}`}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  values: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8},
  value: {flexGrow: 1, minWidth: '30%', alignItems: 'center'},
  number: {fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums']},
});
