import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Project, ReceivedInvite} from '../../models/api';
import {useErrorText} from '../../translation/useErrorText';
import {useFormat} from '../../translation/useFormat';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {FittingDrawing} from '../ui/FittingDrawing';
import {InlineError} from '../ui/InlineError';
import {IconLine} from '../ui/ListRow';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {Text} from '../ui/Text';
import {ROLE_ICONS} from './roleIcons';
import {useAcceptInvite} from './useAcceptInvite';

type Props = {
  header: ReactNode;
  invite: ReceivedInvite;
  onAccepted: (project: Project) => void;
  onError: () => void;
};

export function PendingInvite({header, invite, onAccepted, onError}: Props) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {formatDate} = useFormat();
  const accept = useAcceptInvite(invite, {onAccepted, onError});
  return (
    <Screen
      header={header}
      footer={
        <>
          {accept.error && <InlineError message={getErrorText(accept.error)} />}
          <Button
            label={t('invites.accept')}
            isBusy={accept.isPending}
            onPress={() => accept.mutate()}
          />
        </>
      }
    >
      <EmptyState
        drawing={<FittingDrawing componentType="coupler" width={112} />}
        title={invite.projectName}
        message={t(`invites.invitedAs.${invite.role}`, {
          name: invite.inviterName ?? t('common.formerMember'),
        })}
      >
        {invite.siteAddress && (
          <View style={styles.address}>
            <IconLine icon={MapPin} text={invite.siteAddress} />
          </View>
        )}
        <Notice
          tone="accent"
          icon={ROLE_ICONS[invite.role]}
          title={t(`common.roles.${invite.role}`)}
          message={t(`team.roleDescriptions.${invite.role}`)}
        />
        <Text variant="detail" color="secondary" align="center">
          {t('invites.validUntil', {date: formatDate(invite.expiresAt)})}
        </Text>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: {alignItems: 'center', marginTop: -12, marginBottom: 12},
});
