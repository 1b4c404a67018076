import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Archive from 'lucide-react-native/icons/archive';
import HardHat from 'lucide-react-native/icons/hard-hat';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ProjectsHeader} from '../components/projects/ProjectsHeader';
import {ProjectsScreen} from '../components/projects/ProjectsScreen';
import {OfflineNotice} from '../components/sync/OfflineNotice';
import type {ProjectOrder} from '../models/projectOrder';
import type {ProjectsTabParams} from './routes';
import {createTabOptions, renderTabBar} from './TabBar';

const Tabs = createBottomTabNavigator<ProjectsTabParams>();

export function ProjectsTabs() {
  const {t} = useTranslation();
  const [order, setOrder] = useState<ProjectOrder>('activity');
  return (
    <>
      <ProjectsHeader order={order} onOrderChange={setOrder} />
      <OfflineNotice />
      <Tabs.Navigator tabBar={renderTabBar}>
        <Tabs.Screen
          name="Active"
          options={createTabOptions(t('projects.active'), HardHat)}
        >
          {() => <ProjectsScreen status="active" order={order} />}
        </Tabs.Screen>
        <Tabs.Screen
          name="Completed"
          options={createTabOptions(t('projects.completed'), Archive)}
        >
          {() => <ProjectsScreen status="completed" order={order} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </>
  );
}
