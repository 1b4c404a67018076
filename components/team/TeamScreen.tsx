import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {canManageProject} from '../../models/permissions';
import {isOnlyManager, sortMembers} from '../../models/team';
import {getMembersQuery} from '../../services/queries/projects';
import {invalidateTeam} from '../../services/queries/team';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useCurrentUser, useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {CountPill} from '../ui/CountPill';
import {PullToRefresh} from '../ui/PullToRefresh';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';
import {SectionLabel} from '../ui/SectionLabel';
import {InviteList} from './InviteList';
import {LeaveProject} from './LeaveProject';
import {MemberRow} from './MemberRow';
import {ReopenDialog} from './ReopenDialog';

export function TeamScreen() {
  const {role} = useCurrentProject();
  return (
    <Screen footer={role === 'manager' && <ManagerAction />}>
      <MemberList />
    </Screen>
  );
}

function MemberList() {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const user = useCurrentUser();
  const project = useCurrentProject();
  const query = useQuery(getMembersQuery(api, project.id));
  const members = query.data;
  if (!members) {
    return <QueryState query={query} />;
  }

  const canManage = canManageProject(project);
  return (
    <FlatList
      data={sortMembers(members)}
      keyExtractor={member => member.userId}
      renderItem={({item}) => (
        <MemberRow
          member={item}
          isEditable={canManage && !isOnlyManager(members, item.userId)}
        />
      )}
      refreshControl={
        <PullToRefresh
          onRefresh={() => invalidateTeam(queryClient, project.id)}
        />
      }
      ListHeaderComponent={
        <SectionLabel
          isInList
          title={t('team.members')}
          accessory={<CountPill count={members.length} />}
        />
      }
      ListFooterComponent={
        <>
          {canManage && <InviteList />}
          <LeaveProject isOnlyManager={isOnlyManager(members, user.id)} />
        </>
      }
    />
  );
}

function ManagerAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const [isReopening, setIsReopening] = useState(false);
  return (
    <>
      {project.status === 'active' ? (
        <Button
          icon={UserPlus}
          label={t('team.inviteMember')}
          onPress={() =>
            navigation.navigate('InviteMember', {projectId: project.id})
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label={t('team.reopenToChange')}
          onPress={() => setIsReopening(true)}
        />
      )}
      {isReopening && <ReopenDialog onClose={() => setIsReopening(false)} />}
    </>
  );
}
