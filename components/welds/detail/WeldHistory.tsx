import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Weld, WeldHistoryEntry} from '../../../models/api';
import {useFormat} from '../../../translation/useFormat';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {Icon} from '../../ui/Icon';
import {Section} from '../../ui/SectionLabel';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';

type EntryKind = WeldHistoryEntry['kind'] | 'weld';

const ICONS: Record<EntryKind, LucideIcon> = {
  weld: Zap,
  note: StickyNote,
  invalidation: Ban,
};

type Props = {weld: Weld; history: WeldHistoryEntry[]};

export function WeldHistory({weld, history}: Props) {
  const {t} = useTranslation();
  return (
    <Section title={t('weldDetail.history.title')}>
      <HistoryEntry
        kind="weld"
        actorName={weld.welderName}
        time={weld.startedAt}
      />
      {history.map(({id, kind, text, actorName, createdAt}) => (
        <HistoryEntry
          key={id}
          kind={kind}
          text={text}
          actorName={actorName}
          time={createdAt}
        />
      ))}
    </Section>
  );
}

type HistoryEntryProps = {
  kind: EntryKind;
  text?: string;
  actorName: string | null;
  time: string;
};

function HistoryEntry({kind, text, actorName, time}: HistoryEntryProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat(useCurrentProject().timeZone);
  return (
    <View style={styles.entry}>
      <Tile size={40}>
        <Icon icon={ICONS[kind]} color="accent" size={20} />
      </Tile>
      <View style={styles.texts}>
        <Text variant="strong">{t(`weldDetail.history.${kind}`)}</Text>
        <Text variant="detail" color="secondary">
          {`${actorName ?? t('common.formerMember')} · ${formatDateTime(time)}`}
        </Text>
        {text !== undefined && <Text selectable>{text}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {flexDirection: 'row', gap: 12, paddingVertical: 4},
  texts: {flex: 1},
});
