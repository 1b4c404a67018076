import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import type {Project} from '../../models/api';
import {type ProjectOrder, sortProjects} from '../../models/projectOrder';
import {FLOATING_SHADOW, PAGE_MARGIN} from '../../stylesheets/tokens';
import {DraftRow} from '../new-weld/DraftRow';
import {useCurrentUser} from '../ServicesContext';
import {ReceivedInviteCard} from '../team/ReceivedInviteCard';
import {Button} from '../ui/Button';
import {ListTotals} from '../ui/ListTotals';
import {PullToRefresh} from '../ui/PullToRefresh';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {ProjectRow} from './ProjectRow';
import {ProjectsEmptyState} from './ProjectsEmptyState';
import {useProjectList} from './useProjectList';

type Props = {status: Project['status']; order: ProjectOrder};

export function ProjectsScreen(props: Props) {
  return (
    <Screen>
      <ProjectList {...props} />
    </Screen>
  );
}

function ProjectList({status, order}: Props) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {canCreateProjects} = useCurrentUser();
  const {query, receivedInvites, refetchLists} = useProjectList();
  const invites = status === 'active' ? receivedInvites : [];
  const draftRow = status === 'active' && <DraftRow />;

  if (!query.data) {
    return (
      <>
        {draftRow}
        <QueryState query={query} />
      </>
    );
  }
  const projects = sortProjects(
    query.data.filter(project => project.status === status),
    order,
    i18n.language,
  );
  if (projects.length === 0 && invites.length === 0) {
    return (
      <>
        {draftRow}
        <ProjectsEmptyState
          status={status}
          hasOtherProjects={query.data.length > 0}
          isRefreshing={query.isFetching}
          onRefresh={refetchLists}
        />
      </>
    );
  }

  const weldCount = projects.reduce(
    (sum, project) => sum + project.weldCount,
    0,
  );
  return (
    <>
      <FlatList
        data={projects}
        renderItem={({item}) => <ProjectRow project={item} />}
        refreshControl={<PullToRefresh onRefresh={refetchLists} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {draftRow}
            {invites.map(invite => (
              <ReceivedInviteCard key={invite.id} invite={invite} />
            ))}
          </>
        }
        ListFooterComponent={
          projects.length === 0 ? null : (
            <ListTotals
              parts={[
                t(`projects.${status}Count`, {count: projects.length}),
                t('common.weldCount', {count: weldCount}),
              ]}
            />
          )
        }
      />
      {status === 'active' && canCreateProjects && (
        <Button
          variant="create"
          icon={Plus}
          label={t('projects.create')}
          onPress={() => navigation.navigate('ProjectForm')}
          style={styles.create}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: 72},
  create: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    boxShadow: FLOATING_SHADOW,
  },
});
