import {useQuery} from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {RootScreenProps} from '../../navigation/routes';
import {getStatisticsQuery} from '../../services/queries/welds';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {ProjectProvider, useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {EmptyState} from '../ui/EmptyState';
import {Header} from '../ui/Header';
import {PullToRefresh} from '../ui/PullToRefresh';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {SkeletonRows} from '../ui/SkeletonRows';
import {LastUpdateNotice} from '../welds/LastUpdateNotice';
import {DayChart} from './DayChart';
import {Groupings} from './Groupings';
import {HeadlineValues} from './HeadlineValues';

export function StatisticsScreen({route}: RootScreenProps<'Statistics'>) {
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <Screen header={<StatisticsHeader />}>
        <StatisticsContent />
      </Screen>
    </ProjectProvider>
  );
}

function StatisticsHeader() {
  const {t} = useTranslation();
  const project = useCurrentProject();
  return <Header title={t('statistics.title')} subtitle={project.name} />;
}

function StatisticsContent() {
  const {t} = useTranslation();
  const {api} = useServices();
  const query = useQuery(getStatisticsQuery(api, useCurrentProject().id));
  const statistics = query.data;
  if (!statistics) {
    return (
      <QueryState
        query={query}
        skeleton={<SkeletonRows cardHeights={[76, 76, 160]} rowCount={3} />}
      />
    );
  }
  if (statistics.weldCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      />
    );
  }
  return (
    <>
      <LastUpdateNotice updatedAtMs={query.dataUpdatedAt} />
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.overview}>
          <HeadlineValues statistics={statistics} />
          <DayChart days={statistics.days} />
        </View>
        <Groupings statistics={statistics} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: PAGE_MARGIN},
  overview: {gap: 6, padding: PAGE_MARGIN},
});
