import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {InviteRole} from '../../models/api';
import {canManageProject} from '../../models/permissions';
import type {RootScreenProps} from '../../navigation/routes';
import {ProjectProvider, useCurrentProject} from '../projects/ProjectProvider';
import {Button} from '../ui/Button';
import {EmailField} from '../ui/EmailField';
import {EmptyState} from '../ui/EmptyState';
import {CloseButton, Header} from '../ui/Header';
import {InlineError} from '../ui/InlineError';
import {Screen, ScrollContent} from '../ui/Screen';
import {Section} from '../ui/SectionLabel';
import {useDiscardGuard} from '../ui/useDiscardGuard';
import {RolePicker} from './RolePicker';
import {useInviteForm} from './useInviteForm';

const INVITE_ROLES: InviteRole[] = ['welder', 'viewer'];

export function InviteMemberScreen({route}: RootScreenProps<'InviteMember'>) {
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <InviteForm />
    </ProjectProvider>
  );
}

function InviteForm() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const form = useInviteForm();
  const canInvite = canManageProject(project);
  const discardDialog = useDiscardGuard(
    canInvite && form.emailText.trim() !== '' && !form.isSent,
  );

  // Leaves in an effect, after the render that lifts the discard guard.
  useEffect(() => {
    if (form.isSent) {
      navigation.goBack();
    }
  }, [form.isSent, navigation]);

  const header = (
    <Header
      title={t('team.inviteMember')}
      subtitle={project.name}
      left={<CloseButton />}
    />
  );
  if (!canInvite) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('common.noAccessTitle')}
          message={
            project.status === 'completed'
              ? t('errors.project_completed')
              : t('errors.role_not_allowed')
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {form.sendError && <InlineError message={form.sendError} />}
          <Button
            icon={Send}
            label={t('invites.send')}
            isBusy={form.isSending}
            onPress={form.submitInvite}
          />
        </>
      }
    >
      <ScrollContent>
        <EmailField
          autoFocus
          autoComplete="off"
          enterKeyHint="done"
          hint={t('invites.emailHint')}
          value={form.emailText}
          error={form.emailError}
          onChangeText={form.changeEmailText}
        />
        <Section title={t('team.role')}>
          <RolePicker
            roles={INVITE_ROLES}
            value={form.role}
            onChange={form.setRole}
          />
        </Section>
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
