import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {Project, ReceivedInvite} from '../../models/api';
import {applyProjectUpdate} from '../../services/queries/projects';
import {queryKeys} from '../../services/queries/queryKeys';
import {useServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';

type Callbacks = {
  onAccepted?: (project: Project) => void;
  onError: (error: Error) => void;
};

export function useAcceptInvite(
  invite: ReceivedInvite,
  {onAccepted, onError}: Callbacks,
) {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  return useMutation({
    mutationFn: () => api.team.acceptInvite(invite.id),
    onSuccess(project) {
      applyProjectUpdate(queryClient, project);
      queryClient.setQueryData<ReceivedInvite[]>(
        queryKeys.receivedInvites,
        invites => invites?.filter(({id}) => id !== invite.id),
      );
      showBanner({
        tone: 'ok',
        message: t('invites.joined', {project: project.name}),
      });
      onAccepted?.(project);
    },
    onError(error) {
      // After a lost response the user may be a member all the same.
      void queryClient.invalidateQueries({queryKey: queryKeys.projects});
      onError(error);
    },
    onSettled() {
      void queryClient.invalidateQueries({queryKey: queryKeys.receivedInvites});
    },
  });
}
