import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import Boxes from 'lucide-react-native/icons/boxes';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';

import {MapScreen} from '../components/map/MapScreen';
import {ComponentsScreen} from '../components/project-components/ComponentsScreen';
import {ProjectHeader} from '../components/projects/ProjectHeader';
import {ProjectProvider} from '../components/projects/ProjectProvider';
import {TeamScreen} from '../components/team/TeamScreen';
import {LiveScreen} from '../components/welds/LiveScreen';
import {LiveUpdates} from '../components/welds/LiveUpdates';
import type {ProjectTabParams, RootScreenProps} from './routes';
import {createTabOptions, renderTabBar} from './TabBar';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

export function ProjectTabs({route}: RootScreenProps<'Project'>) {
  const {t} = useTranslation();
  const {projectId} = route.params;
  return (
    <ProjectProvider key={projectId} projectId={projectId}>
      <ProjectHeader />
      <LiveUpdates />
      <Tabs.Navigator tabBar={renderTabBar} backBehavior="none">
        <Tabs.Screen
          name="Live"
          component={LiveScreen}
          options={createTabOptions(t('projects.tabs.live'), Activity)}
        />
        <Tabs.Screen
          name="Components"
          component={ComponentsScreen}
          options={createTabOptions(t('projects.tabs.components'), Boxes)}
        />
        <Tabs.Screen
          name="Map"
          component={MapScreen}
          options={createTabOptions(t('projects.tabs.map'), MapIcon)}
        />
        <Tabs.Screen
          name="Team"
          component={TeamScreen}
          options={createTabOptions(t('projects.tabs.team'), Users)}
        />
      </Tabs.Navigator>
    </ProjectProvider>
  );
}
