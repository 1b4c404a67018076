import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Member} from '../../models/api';
import {ROLES} from '../../models/team';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Dialog} from '../ui/Dialog';
import {showBanner} from '../ui/showBanner';
import {RolePicker} from './RolePicker';
import {useMemberName} from './useMemberName';
import {useTeamMutation} from './useTeamMutation';

type Props = {member: Member; onClose: () => void};

export function ChangeRoleDialog({member, onClose}: Props) {
  const {t} = useTranslation();
  const {api} = useServices();
  const project = useCurrentProject();
  const name = useMemberName()(member);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const [role, setRole] = useState(member.role);
  const change = useTeamMutation({
    mutationFn: () => api.team.changeRole(project.id, member.userId, role),
    onSuccess: onClose,
  });
  return (
    <Dialog
      title={t('team.changeRole')}
      message={isCurrentUser ? t('team.changeOwnRoleMessage') : name}
      error={change.errorText}
      confirmLabel={t('common.save')}
      isBusy={change.isPending}
      onConfirm={() => change.mutate()}
      onCancel={onClose}
    >
      <RolePicker roles={ROLES} value={role} onChange={setRole} />
    </Dialog>
  );
}

export function RemoveMemberDialog({member, onClose}: Props) {
  const {t} = useTranslation();
  const {api} = useServices();
  const project = useCurrentProject();
  const name = useMemberName()(member);
  const removal = useTeamMutation({
    mutationFn: () => api.team.removeMember(project.id, member.userId),
    onSuccess() {
      onClose();
      showBanner({tone: 'ok', message: t('team.removed', {name})});
    },
  });
  return (
    <Dialog
      isDestructive
      title={t('team.removeTitle', {name})}
      message={t('team.removeMessage')}
      error={removal.errorText}
      confirmLabel={t('team.remove')}
      isBusy={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={onClose}
    />
  );
}
