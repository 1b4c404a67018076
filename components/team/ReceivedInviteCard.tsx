import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ReceivedInvite} from '../../models/api';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useErrorText} from '../../translation/useErrorText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {IconLine} from '../ui/ListRow';
import {showBanner} from '../ui/showBanner';
import {Text} from '../ui/Text';
import {useAcceptInvite} from './useAcceptInvite';

/** A pending invite at the top of Projects, which needs no email link. */
export function ReceivedInviteCard({invite}: {invite: ReceivedInvite}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const accept = useAcceptInvite(invite, {
    onError: error =>
      showBanner({tone: 'failed', message: getErrorText(error)}),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <IconLine
          isStrong
          color="accent"
          icon={MailOpen}
          text={t('invites.received')}
        />
        <Text variant="heading">{invite.projectName}</Text>
        <Text variant="detail" color="secondary">
          {t(`invites.invitedAs.${invite.role}`, {
            name: invite.inviterName ?? t('common.formerMember'),
          })}
        </Text>
      </View>
      <Button
        isCompact
        label={t('invites.accept')}
        aria-label={t('invites.acceptFor', {project: invite.projectName})}
        isBusy={accept.isPending}
        onPress={() => accept.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, marginHorizontal: PAGE_MARGIN, marginTop: 12},
  texts: {gap: 2},
});
