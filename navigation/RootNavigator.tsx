import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {ExportScreen} from '../components/export/ExportScreen';
import {MapSpotScreen} from '../components/map/MapSpotScreen';
import {NewWeldScreen} from '../components/new-weld/NewWeldScreen';
import {PairingScreen} from '../components/pairing/PairingScreen';
import {DeleteAccountScreen} from '../components/profile/DeleteAccountScreen';
import {ProfileScreen} from '../components/profile/ProfileScreen';
import {ComponentDetailScreen} from '../components/project-components/ComponentDetailScreen';
import {ProjectFormScreen} from '../components/projects/ProjectFormScreen';
import {ProjectInfoScreen} from '../components/projects/ProjectInfoScreen';
import {StatisticsScreen} from '../components/statistics/StatisticsScreen';
import {SyncQueueScreen} from '../components/sync/SyncQueueScreen';
import {useSyncBanners} from '../components/sync/useSyncBanners';
import {AcceptInviteScreen} from '../components/team/AcceptInviteScreen';
import {InviteMemberScreen} from '../components/team/InviteMemberScreen';
import {WeldDetailScreen} from '../components/welds/detail/WeldDetailScreen';
import {WeldListScreen} from '../components/welds/WeldListScreen';
import {ProjectsTabs} from './ProjectsTabs';
import {ProjectTabs} from './ProjectTabs';
import type {RootStackParams} from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const STACK_OPTIONS = {
  headerShown: false,
  // iOS 26 would go back on a swipe anywhere, competing with the map and the weld pager.
  fullScreenGestureEnabled: false,
};

/** For self-contained tasks. A native modal would cover the in-app banners. */
const TASK_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

/** The screens of a signed-in user. */
export function RootNavigator() {
  useSyncBanners();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Projects" component={ProjectsTabs} />
      <Stack.Screen name="Project" component={ProjectTabs} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="ProjectInfo" component={ProjectInfoScreen} />
      <Stack.Screen name="WeldDetail" component={WeldDetailScreen} />
      <Stack.Screen name="WeldList" component={WeldListScreen} />
      <Stack.Screen name="ComponentDetail" component={ComponentDetailScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="MapSpot" component={MapSpotScreen} />

      <Stack.Group screenOptions={TASK_OPTIONS}>
        <Stack.Screen name="NewWeld" component={NewWeldScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
        <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
