import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {SoleManagedProject} from '../../models/api';
import {getErasureTimeMs, getOfferedSuccessors} from '../../models/deletion';
import {queryKeys} from '../../services/queries/queryKeys';
import {useFormat} from '../../translation/useFormat';
import {useServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';

export function useDeletionRequest(projects: SoleManagedProject[]) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {api, queryClient, session} = useServices();
  const [choices, setChoices] = useState<Record<string, string | null>>({});
  const successors = getOfferedSuccessors(projects, choices);
  const request = useMutation({
    mutationFn: () => api.deletion.requestDeletion({successors}),
    async onSuccess({requestedAt}) {
      await session.signOut();
      showBanner({
        tone: 'accent',
        title: t('deletion.requestedTitle'),
        message: t('deletion.requestedMessage', {
          date: formatDate(getErasureTimeMs(requestedAt)),
        }),
      });
    },
    onError() {
      void queryClient.invalidateQueries({queryKey: queryKeys.deletionCheck});
    },
  });
  return {
    successors,
    chooseSuccessor: (projectId: string, userId: string | null) =>
      setChoices(previous => ({...previous, [projectId]: userId})),
    request,
  };
}
