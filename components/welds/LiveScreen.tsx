import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';

import {canCreateWeld} from '../../models/permissions';
import {DraftRow} from '../new-weld/DraftRow';
import {useCurrentProject} from '../projects/ProjectProvider';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {FittingDrawing} from '../ui/FittingDrawing';
import {Screen} from '../ui/Screen';
import {TodayCard} from './TodayCard';
import {TotalsCard} from './TotalsCard';
import {FEED_FILTER} from './useWeldList';
import {WeldList} from './WeldList';

export function LiveScreen() {
  const {status} = useCurrentProject();
  return (
    <Screen>
      <DraftRow />
      <WeldList
        filter={FEED_FILTER}
        header={status === 'completed' ? <TotalsCard /> : <TodayCard />}
        emptyState={<EmptyFeed />}
      />
    </Screen>
  );
}

function EmptyFeed() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const activeMessage = canCreateWeld(project)
    ? t('welds.emptyWelderMessage')
    : t('welds.emptyViewerMessage');
  return (
    <EmptyState
      drawing={<FittingDrawing componentType="coupler" width={112} />}
      title={t('welds.emptyTitle')}
      message={
        project.status === 'completed'
          ? t('welds.emptyCompletedMessage')
          : activeMessage
      }
    >
      {canCreateWeld(project) && (
        <Button
          variant="create"
          icon={Plus}
          label={t('welds.recordFirst')}
          onPress={() =>
            navigation.navigate('NewWeld', {projectId: project.id})
          }
        />
      )}
    </EmptyState>
  );
}
