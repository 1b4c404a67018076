import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {getProjectsQuery} from '../../services/queries/projects';
import {getReceivedInvitesQuery} from '../../services/queries/team';
import {useServices} from '../ServicesContext';

/** The user's projects and pending invites, refetched whenever the screen is shown. */
export function useProjectList() {
  const {api} = useServices();
  const query = useQuery(getProjectsQuery(api));
  const invitesQuery = useQuery(getReceivedInvitesQuery(api));
  const refetchProjects = query.refetch;
  const refetchInvites = invitesQuery.refetch;
  const refetchLists = useCallback(
    () =>
      Promise.all([
        refetchProjects({cancelRefetch: false}),
        refetchInvites({cancelRefetch: false}),
      ]),
    [refetchProjects, refetchInvites],
  );
  useFocusEffect(
    useCallback(() => {
      void refetchLists();
    }, [refetchLists]),
  );
  return {query, receivedInvites: invitesQuery.data ?? [], refetchLists};
}
