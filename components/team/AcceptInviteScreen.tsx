import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {hasErrorCode} from '../../services/api/ApiError';
import {getLinkedInviteQuery} from '../../services/queries/team';
import type {Tone} from '../../stylesheets/tokens';
import {SignOutButton} from '../profile/SignOutButton';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {CloseButton, Header} from '../ui/Header';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {PendingInvite} from './PendingInvite';

const UNAVAILABLE_STYLES = {
  accepted: {icon: CircleCheck, tone: 'ok'},
  completed: {icon: Archive, tone: 'neutral'},
  expired: {icon: ClockAlert, tone: 'warning'},
  revoked: {icon: MailX, tone: 'neutral'},
  unknown: {icon: Unlink, tone: 'neutral'},
} satisfies Record<string, {icon: LucideIcon; tone: Tone}>;

export function AcceptInviteScreen({
  navigation,
  route,
}: RootScreenProps<'AcceptInvite'>) {
  const {t} = useTranslation();
  const {api} = useServices();
  const query = useQuery(getLinkedInviteQuery(api, route.params.token));
  const invite = query.data;
  const header = <Header title={t('invites.title')} left={<CloseButton />} />;
  const openProject = (projectId: string) =>
    navigation.reset({
      index: 1,
      routes: [{name: 'Projects'}, {name: 'Project', params: {projectId}}],
    });

  function renderReason() {
    if (hasErrorCode(query.error, 'invite_wrong_account')) {
      return <WrongAccount />;
    }
    if (hasErrorCode(query.error, 'not_found')) {
      return <UnavailableInvite reason="unknown" />;
    }
    if (!invite) {
      return <QueryState query={query} />;
    }
    return (
      <UnavailableInvite
        reason={invite.status === 'pending' ? 'completed' : invite.status}
        projectName={invite.projectName}
        onOpenProject={() => openProject(invite.projectId)}
      />
    );
  }

  if (invite?.status === 'pending' && invite.projectStatus === 'active') {
    return (
      <PendingInvite
        key={invite.id}
        header={header}
        invite={invite}
        onAccepted={project => openProject(project.id)}
        onError={() => query.refetch()}
      />
    );
  }
  return <Screen header={header}>{renderReason()}</Screen>;
}

type UnavailableInviteProps = {
  reason: keyof typeof UNAVAILABLE_STYLES;
  projectName?: string;
  onOpenProject?: () => void;
};

function UnavailableInvite({
  reason,
  projectName,
  onOpenProject,
}: UnavailableInviteProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...UNAVAILABLE_STYLES[reason]}
      title={t(`invites.unavailable.${reason}Title`)}
      message={t(`invites.unavailable.${reason}Message`, {
        project: projectName,
      })}
    >
      {reason === 'accepted' && onOpenProject ? (
        <Button label={t('invites.openProject')} onPress={onOpenProject} />
      ) : (
        <Button
          label={t('invites.showProjects')}
          onPress={() =>
            navigation.navigate('Projects', undefined, {pop: true})
          }
        />
      )}
    </EmptyState>
  );
}

function WrongAccount() {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  return (
    <EmptyState
      icon={UserX}
      tone="warning"
      title={t('invites.wrongAccountTitle')}
      message={t('invites.wrongAccountMessage', {email})}
    >
      <SignOutButton variant="primary" label={t('invites.switchAccount')} />
    </EmptyState>
  );
}
