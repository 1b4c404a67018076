import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {purgeProject} from '../../services/queries/projects';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useCurrentUser, useServices} from '../ServicesContext';
import {useUnsentCount} from '../sync/useUnsentCount';
import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import {Notice} from '../ui/Notice';
import {showBanner} from '../ui/showBanner';
import {Text} from '../ui/Text';
import {useTeamMutation} from './useTeamMutation';

/** The "Leave project" button, or the reason why the user cannot leave. */
export function LeaveProject({isOnlyManager}: {isOnlyManager: boolean}) {
  const {t} = useTranslation();
  const isActive = useCurrentProject().status === 'active';
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.frame}>
      {isActive && !isOnlyManager ? (
        <Button
          isCompact
          variant="destructiveSecondary"
          icon={LogOut}
          label={t('team.leave')}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Text variant="detail" color="secondary" align="center">
          {isActive ? t('team.onlyManager') : t('team.completedTeam')}
        </Text>
      )}
      {isConfirming && <LeaveDialog onClose={() => setIsConfirming(false)} />}
    </View>
  );
}

function LeaveDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, queryClient} = useServices();
  const user = useCurrentUser();
  const project = useCurrentProject();
  const unsentCount = useUnsentCount(project.id);
  const leave = useTeamMutation({
    mutationFn: () => api.team.removeMember(project.id, user.id),
    onSuccess() {
      navigation.navigate('Projects', undefined, {pop: true});
      purgeProject(queryClient, project.id);
      showBanner({
        tone: 'ok',
        message: t('team.left', {project: project.name}),
      });
    },
  });
  return (
    <Dialog
      isDestructive
      title={t('team.leaveTitle')}
      message={t('team.leaveMessage')}
      error={leave.errorText}
      confirmLabel={t('team.leaveConfirm')}
      isBusy={leave.isPending}
      onConfirm={() => leave.mutate()}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudUpload}
          title={t('sync.unsentWelds', {count: unsentCount})}
          message={t('team.leaveUnsent')}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  frame: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 24},
});
