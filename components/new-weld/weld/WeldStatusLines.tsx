import type {LucideIcon} from 'lucide-react-native';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {Draft} from '../../../models/draft';
import {hasGoodPosition} from '../../../models/draftPosition';
import {createStyles} from '../../../stylesheets/theme';
import {PAGE_MARGIN, type ColorName} from '../../../stylesheets/tokens';
import {useServices, useUserServices} from '../../ServicesContext';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';

export function WeldStatusLines({draft}: {draft: Draft}) {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <UnitLine />
      <PositionLine draft={draft} />
    </View>
  );
}

function UnitLine() {
  const {t} = useTranslation();
  const {bluetooth, connection} = useStore(useServices().unit.store);
  if (connection.phase === 'connected') {
    return (
      <StatusLine
        icon={BluetoothConnected}
        color="ok"
        text={t('wizard.weld.unitConnected', {serial: connection.serial})}
      />
    );
  }
  const text =
    bluetooth === 'off'
      ? t('wizard.weld.bluetoothOff')
      : t('wizard.weld.unitDisconnected');
  return <StatusLine icon={BluetoothOff} color="warning" text={text} />;
}

function PositionLine({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const problem = useStore(
    useUserServices().draft.position.store,
    state => state.problem,
  );
  if (draft.position) {
    const accuracy = Math.ceil(draft.position.accuracyM);
    return hasGoodPosition(draft) ? (
      <StatusLine
        icon={LocateFixed}
        color="ok"
        text={t('wizard.position.found', {accuracy})}
      />
    ) : (
      <StatusLine
        icon={Locate}
        color="warning"
        text={t('wizard.position.inaccurate', {accuracy})}
      />
    );
  }
  return problem ? (
    <StatusLine
      icon={LocateOff}
      color="warning"
      text={t(`wizard.position.${problem}Title`)}
    />
  ) : (
    <StatusLine
      icon={Locate}
      color="secondary"
      text={t('wizard.position.searchingLine')}
    />
  );
}

function StatusLine({
  icon,
  color,
  text,
}: {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  lines: {
    marginHorizontal: -PAGE_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  text: {flex: 1},
}));
