import {useTranslation} from 'react-i18next';

import {applyProjectUpdate} from '../../services/queries/projects';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {Dialog} from '../ui/Dialog';
import {useTeamMutation} from './useTeamMutation';

export function ReopenDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const project = useCurrentProject();
  const reopen = useTeamMutation({
    mutationFn: () => api.team.reopenProject(project.id),
    onSuccess(reopenedProject) {
      onClose();
      applyProjectUpdate(queryClient, reopenedProject);
    },
  });
  return (
    <Dialog
      title={t('completion.reopenTitle')}
      message={t('completion.reopenMessage')}
      error={reopen.errorText}
      confirmLabel={t('completion.reopenProject')}
      isBusy={reopen.isPending}
      onConfirm={() => reopen.mutate()}
      onCancel={onClose}
    />
  );
}
