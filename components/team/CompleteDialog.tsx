import {useQuery} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {CompletionCheck} from '../../models/api';
import {applyProjectUpdate} from '../../services/queries/projects';
import {getCompletionCheckQuery} from '../../services/queries/team';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {useUnsentCount} from '../sync/useUnsentCount';
import {Dialog} from '../ui/Dialog';
import {Notice} from '../ui/Notice';
import {SkeletonRows} from '../ui/SkeletonRows';
import {useTeamMutation} from './useTeamMutation';

export function CompleteDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const project = useCurrentProject();
  const unsentCount = useUnsentCount(project.id);
  const check = useQuery(getCompletionCheckQuery(api, project.id));
  const complete = useTeamMutation({
    mutationFn: () => api.team.completeProject(project.id),
    onSuccess(completedProject) {
      onClose();
      applyProjectUpdate(queryClient, completedProject);
    },
  });
  return (
    <Dialog
      title={t('completion.completeTitle')}
      message={t('completion.completeMessage')}
      error={complete.errorText}
      confirmLabel={t('completion.complete')}
      isLoading={check.isLoading}
      isBusy={complete.isPending}
      onConfirm={() => complete.mutate()}
      onCancel={onClose}
    >
      {check.data && <PhotoCheck check={check.data} />}
      {check.isLoading && <SkeletonRows rowCount={1} />}
      {!check.data && !check.isLoading && (
        <Notice
          tone="failed"
          icon={TriangleAlert}
          message={t('completion.checkFailed')}
          action={{label: t('common.tryAgain'), onPress: () => check.refetch()}}
        />
      )}
      <Notice
        tone={unsentCount > 0 ? 'warning' : 'accent'}
        icon={Smartphone}
        title={
          unsentCount > 0
            ? t('sync.unsentWelds', {count: unsentCount})
            : undefined
        }
        message={t('completion.unsentReminder')}
      />
    </Dialog>
  );
}

function PhotoCheck({check}: {check: CompletionCheck}) {
  const {t} = useTranslation();
  if (check.missingPhotoCount === 0) {
    return (
      <Notice
        tone="ok"
        icon={CircleCheck}
        message={t('completion.allPhotosReceived')}
      />
    );
  }
  const lines: string[] = check.incompleteWelds.map(weld =>
    t('completion.incompleteWeld', {
      weldNo: weld.unitWeldNo,
      name: weld.welderName ?? t('common.formerMember'),
      received: weld.receivedPhotoCount,
      total: weld.photoCount,
    }),
  );
  const unlistedCount = check.incompleteWeldCount - lines.length;
  if (unlistedCount > 0) {
    lines.push(t('completion.moreWelds', {count: unlistedCount}));
  }
  return (
    <Notice
      tone="warning"
      icon={ImageOff}
      title={t('completion.missingPhotos', {count: check.missingPhotoCount})}
      message={lines.join('\n')}
    />
  );
}
