import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {WeldFilter} from '../models/weldList';

export type ProjectsTabParams = {
  Active: undefined;
  Completed: undefined;
};

export type ProjectTabParams = {
  Live: undefined;
  Components: undefined;
  Map: undefined;
  Team: undefined;
};

export type RootStackParams = {
  Projects: NavigatorScreenParams<ProjectsTabParams> | undefined;
  ProjectForm: {projectId: string} | undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  InviteMember: {projectId: string};
  AcceptInvite: {token: string};
  SyncQueue: undefined;
  NewWeld: {projectId: string};
  Pairing: undefined;
  Export: {projectId: string};
  ProjectInfo: {projectId: string};
  /** `filter` names the list to swipe through. */
  WeldDetail: {projectId: string; weldId: string; filter?: WeldFilter};
  WeldList: {projectId: string; filter: WeldFilter; title: string};
  ComponentDetail: {projectId: string; componentId: string};
  Statistics: {projectId: string};
  MapSpot: {projectId: string; weldIds: string[]};
  Project: {projectId: string; screen?: keyof ProjectTabParams};
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
