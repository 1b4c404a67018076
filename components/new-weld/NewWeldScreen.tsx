import {useNavigation} from '@react-navigation/native';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {isDraftEmpty, type Draft} from '../../models/draft';
import {canCreateWeld} from '../../models/permissions';
import type {RootScreenProps} from '../../navigation/routes';
import {ProjectProvider, useCurrentProject} from '../projects/ProjectProvider';
import {useUserServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {CloseButton, Header} from '../ui/Header';
import {Screen} from '../ui/Screen';
import {showBanner} from '../ui/showBanner';
import {useDiscardDraft} from './useDiscardDraft';
import {Wizard} from './Wizard';

export function NewWeldScreen({route}: RootScreenProps<'NewWeld'>) {
  const {projectId} = route.params;
  const {status, draft} = useStore(useUserServices().draft.store);
  // The last draft stays on screen while the wizard closes after Save or Discard.
  const [shownDraft, setShownDraft] = useState<Draft | null>(null);
  // The saving mark changes nothing on screen, and a render would delay the save.
  const hasNewContent =
    draft !== shownDraft && !(shownDraft && draft?.isSaving);
  if (draft?.project.id === projectId && hasNewContent) {
    setShownDraft(draft);
  }

  if (shownDraft) {
    return <Wizard draft={shownDraft} />;
  }
  if (status === 'unreadable') {
    return <UnreadableDraft />;
  }
  if (draft && !isDraftEmpty(draft)) {
    return <OtherProjectDraft draft={draft} />;
  }
  return (
    <ProjectProvider projectId={projectId}>
      <DraftCreation />
    </ProjectProvider>
  );
}

function NewWeldFrame({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <Screen
      header={<Header title={t('wizard.newWeld')} left={<CloseButton />} />}
    >
      {children}
    </Screen>
  );
}

function DraftCreation() {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const project = useCurrentProject();
  const isAllowed = canCreateWeld(project);

  useEffect(() => {
    if (isAllowed) {
      void draftService.create(project);
    }
  }, [draftService, isAllowed, project]);

  return (
    <NewWeldFrame>
      {!isAllowed && (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('wizard.notAllowedTitle')}
          message={t('wizard.notAllowedMessage')}
        />
      )}
    </NewWeldFrame>
  );
}

function OtherProjectDraft({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useNavigation<RootScreenProps<'NewWeld'>['navigation']>();
  const {requestDiscard, dialog} = useDiscardDraft(draft);
  return (
    <NewWeldFrame>
      <EmptyState
        icon={NotebookPen}
        tone="warning"
        title={t('wizard.draft.title')}
        message={t('wizard.draft.otherProjectMessage', {
          projectName: draft.project.name,
        })}
      >
        <Button
          label={t('wizard.draft.finish')}
          onPress={() => navigation.setParams({projectId: draft.project.id})}
        />
        <Button
          variant="destructiveSecondary"
          label={t('wizard.leave.discard')}
          onPress={requestDiscard}
        />
      </EmptyState>
      {dialog}
    </NewWeldFrame>
  );
}

function UnreadableDraft() {
  const {t} = useTranslation();
  const draftService = useUserServices().draft;
  const archiveDraft = () =>
    draftService
      .archiveUnreadable()
      .catch(() =>
        showBanner({tone: 'failed', message: t('wizard.storage.failed')}),
      );
  return (
    <NewWeldFrame>
      <EmptyState
        icon={FileQuestionMark}
        tone="failed"
        title={t('wizard.draft.unreadableTitle')}
        message={t('wizard.draft.unreadableMessage')}
      >
        <Button
          label={t('common.tryAgain')}
          onPress={() => draftService.load()}
        />
        <Button
          variant="secondary"
          label={t('wizard.draft.startOver')}
          onPress={archiveDraft}
        />
      </EmptyState>
    </NewWeldFrame>
  );
}
