import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import type {Project} from '../../models/api';
import {useCurrentUser} from '../ServicesContext';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Text} from '../ui/Text';

type Props = {
  status: Project['status'];
  hasOtherProjects: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
};

export function ProjectsEmptyState({
  status,
  hasOtherProjects,
  isRefreshing,
  onRefresh,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canCreateProjects, email} = useCurrentUser();

  if (status === 'completed') {
    return (
      <EmptyState
        icon={Archive}
        title={t('projects.noCompletedTitle')}
        message={t('projects.noCompletedMessage')}
      />
    );
  }
  return (
    <EmptyState
      drawing={<FittingDrawing componentType="tee" width={112} />}
      title={
        hasOtherProjects
          ? t('projects.noActiveTitle')
          : t('projects.emptyTitle')
      }
      message={
        canCreateProjects
          ? t('projects.emptyManagerMessage')
          : t('projects.emptyMemberMessage')
      }
    >
      {canCreateProjects ? (
        <Button
          icon={Plus}
          label={t('projects.create')}
          onPress={() => navigation.navigate('ProjectForm')}
        />
      ) : (
        <>
          <Text variant="detail" color="secondary" align="center">
            {t('projects.inviteAddress', {email})}
          </Text>
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('projects.checkAgain')}
            isBusy={isRefreshing}
            onPress={onRefresh}
          />
        </>
      )}
    </EmptyState>
  );
}
