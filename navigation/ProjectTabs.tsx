import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {MapScreen} from '../components/map/MapScreen';
import {ProjectHeader} from '../components/projects/ProjectHeader';
import {ProjectProvider} from '../components/projects/ProjectProvider';
import type {ProjectTabParams, RootScreenProps} from './routes';
import {createTabOptions, renderTabBar} from './TabBar';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

export function ProjectTabs({route}: RootScreenProps<'Project'>) {
  const {t} = useTranslation();
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <ProjectHeader />
      <Tabs.Navigator tabBar={renderTabBar} backBehavior="none">
        <Tabs.Screen
          name="Map"
          component={MapScreen}
          options={createTabOptions(t('projects.tabs.map'), MapIcon)}
        />
      </Tabs.Navigator>
    </ProjectProvider>
  );
}
