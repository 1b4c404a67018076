import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import type {Invite} from '../../models/api';
import {useTheme} from '../../stylesheets/theme';
import {useErrorText} from '../../translation/useErrorText';
import {useFormat} from '../../translation/useFormat';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {Dialog} from '../ui/Dialog';
import {Icon} from '../ui/Icon';
import {IconLine, ListRow} from '../ui/ListRow';
import {Menu} from '../ui/Menu';
import {showBanner} from '../ui/showBanner';
import {Tile} from '../ui/Tile';
import {ROLE_ICONS} from './roleIcons';
import {useTeamMutation} from './useTeamMutation';

export function InviteRow({invite}: {invite: Invite}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const getErrorText = useErrorText();
  const {api} = useServices();
  const project = useCurrentProject();
  const [overlay, setOverlay] = useState<'menu' | 'revoke' | null>(null);
  const {email, role} = invite;
  const resend = useTeamMutation({
    mutationFn: () => api.team.sendInvite(project.id, {email, role}),
    onSuccess: () =>
      showBanner({tone: 'ok', message: t('invites.sent', {email})}),
    onError: error =>
      showBanner({tone: 'failed', message: getErrorText(error)}),
  });

  return (
    <>
      <ListRow
        leading={
          <Tile size={48}>
            {resend.isPending ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Icon icon={Mail} color="accent" />
            )}
          </Tile>
        }
        title={email}
        hasChevron
        onPress={resend.isPending ? undefined : () => setOverlay('menu')}
      >
        <IconLine
          isStrong
          color="accent"
          icon={ROLE_ICONS[role]}
          text={t(`common.roles.${role}`)}
        />
        <InviteStatusLine invite={invite} />
      </ListRow>
      {overlay === 'menu' && (
        <Menu
          title={email}
          items={[
            {
              icon: Send,
              label: t('invites.resend'),
              onPress: () => resend.mutate(),
            },
            {
              icon: MailX,
              label: t('invites.revoke'),
              isDestructive: true,
              onPress: () => setOverlay('revoke'),
            },
          ]}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'revoke' && (
        <RevokeDialog invite={invite} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}

function InviteStatusLine({invite}: {invite: Invite}) {
  const {t} = useTranslation();
  const date = useFormat().formatDate(invite.expiresAt);
  return invite.status === 'expired' ? (
    <IconLine
      icon={ClockAlert}
      color="warning"
      text={t('invites.expiredOn', {date})}
    />
  ) : (
    <IconLine icon={Clock} text={t('invites.pendingUntil', {date})} />
  );
}

type RevokeDialogProps = {invite: Invite; onClose: () => void};

function RevokeDialog({invite, onClose}: RevokeDialogProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const project = useCurrentProject();
  const revoke = useTeamMutation({
    mutationFn: () => api.team.revokeInvite(project.id, invite.id),
    onSuccess: onClose,
  });
  return (
    <Dialog
      isDestructive
      title={t('invites.revokeTitle')}
      message={t('invites.revokeMessage', {email: invite.email})}
      error={revoke.errorText}
      confirmLabel={t('invites.revokeConfirm')}
      isBusy={revoke.isPending}
      onConfirm={() => revoke.mutate()}
      onCancel={onClose}
    />
  );
}
