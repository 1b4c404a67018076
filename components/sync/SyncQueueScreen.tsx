import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import type {QueueEntry} from '../../models/syncQueue';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {DraftRow} from '../new-weld/DraftRow';
import {useIsOnline, useUserServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {Screen} from '../ui/Screen';
import {SectionLabel} from '../ui/SectionLabel';
import {OfflineNotice} from './OfflineNotice';
import {QueueEntryRows} from './QueueEntryRows';
import {QueueSummary} from './QueueSummary';
import {StorageProblems} from './StorageProblems';

type ProjectSection = {key: string; title: string; data: QueueEntry[]};

function groupByProject(entries: QueueEntry[]): ProjectSection[] {
  const sections = new Map<string, ProjectSection>();
  for (const entry of entries) {
    const key = entry.input.projectId;
    const section = sections.get(key) ?? {
      key,
      title: entry.projectName,
      data: [],
    };
    section.data.push(entry);
    sections.set(key, section);
  }
  return [...sections.values()];
}

export function SyncQueueScreen() {
  const {t} = useTranslation();
  const {sync} = useUserServices();
  const isOnline = useIsOnline();
  const {entries, hasLoadFailed, unreadableIds} = useStore(sync.store);
  const sections = useMemo(() => groupByProject(entries), [entries]);
  const hasStorageProblems = hasLoadFailed || unreadableIds.length > 0;
  const hasUnsentWelds = entries.length > 0 || hasStorageProblems;

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        hasUnsentWelds && (
          <Button
            icon={RefreshCw}
            label={t('sync.retryAll')}
            isDisabled={!isOnline && !hasStorageProblems}
            onPress={sync.retryAll}
          />
        )
      }
      notice={<OfflineNotice />}
    >
      {!hasUnsentWelds && <DraftRow />}
      {hasUnsentWelds ? (
        <SectionList
          sections={sections}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <DraftRow />
              {entries.length > 0 && <QueueSummary entries={entries} />}
              <StorageProblems
                hasLoadFailed={hasLoadFailed}
                unreadableIds={unreadableIds}
              />
            </>
          }
          renderSectionHeader={({section}) => (
            <SectionLabel isInList title={section.title} />
          )}
          renderItem={({item}) => <QueueEntryRows entry={item} />}
        />
      ) : (
        <EmptyState
          icon={CloudCheck}
          tone="ok"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {paddingBottom: PAGE_MARGIN}});
