import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import type {Project} from '../../models/api';
import {getProjectsQuery} from '../../services/queries/projects';
import {FLOATING_SHADOW, PAGE_MARGIN} from '../../stylesheets/tokens';
import {DraftRow} from '../new-weld/DraftRow';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {ListTotals} from '../ui/ListTotals';
import {PullToRefresh} from '../ui/PullToRefresh';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {ProjectRow} from './ProjectRow';
import {ProjectsEmptyState} from './ProjectsEmptyState';

type Props = {status: Project['status']};

export function ProjectsScreen({status}: Props) {
  return (
    <Screen>
      {status === 'active' && <DraftRow />}
      <ProjectList status={status} />
    </Screen>
  );
}

function ProjectList({status}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api} = useServices();
  const {canCreateProjects} = useCurrentUser();
  const query = useQuery(getProjectsQuery(api));
  const {refetch} = query;
  useFocusEffect(
    useCallback(() => {
      void refetch({cancelRefetch: false});
    }, [refetch]),
  );

  if (!query.data) {
    return <QueryState query={query} />;
  }
  const projects = query.data
    .filter(project => project.status === status)
    .sort(compareByLastActivity);
  if (projects.length === 0) {
    return (
      <ProjectsEmptyState
        status={status}
        hasOtherProjects={query.data.length > 0}
        isRefreshing={query.isFetching}
        onRefresh={() => refetch()}
      />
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
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <ListTotals
            parts={[
              t(`projects.${status}Count`, {count: projects.length}),
              t('common.weldCount', {count: weldCount}),
            ]}
          />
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

function compareByLastActivity(first: Project, second: Project): number {
  const getTimeMs = (project: Project) =>
    Date.parse(project.lastWeldAt ?? project.createdAt);
  return getTimeMs(second) - getTimeMs(first);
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
