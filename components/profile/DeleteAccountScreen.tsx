import {useQuery} from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DELETION_GRACE_DAYS} from '../../models/deletion';
import {getDeletionCheckQuery} from '../../services/queries/team';
import {useErrorText} from '../../translation/useErrorText';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import {Header} from '../ui/Header';
import {Notice} from '../ui/Notice';
import {QueryState} from '../ui/QueryState';
import {Screen, ScrollContent} from '../ui/Screen';
import {SkeletonRows} from '../ui/SkeletonRows';
import {SuccessorPicker} from './SuccessorPicker';
import {UnsentWorkCard} from './UnsentWorkCard';
import {useDeletionRequest} from './useDeletionRequest';
import {useUnsentWork} from './useUnsentWork';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {api} = useServices();
  const query = useQuery(getDeletionCheckQuery(api));
  const projects = query.data?.soleManagedProjects ?? [];
  const {successors, chooseSuccessor, request} = useDeletionRequest(projects);
  const namesWithoutSuccessor = projects
    .filter(({id}) => successors[id] === undefined)
    .map(({name}) => name);
  const hasUnsentWork = useUnsentWork().weldCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <Header title={t('deletion.title')} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryState
          query={query}
          skeleton={<SkeletonRows cardHeights={[96, 96, 96]} rowCount={0} />}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.submit')}
          isDisabled={hasUnsentWork}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent>
        {hasUnsentWork && <UnsentWorkCard />}
        <Notice
          tone="accent"
          icon={UserX}
          title={t('deletion.removedTitle')}
          message={t('deletion.removedMessage')}
        />
        <Notice
          tone="accent"
          icon={FileCheck}
          title={t('deletion.keptTitle')}
          message={t('deletion.keptMessage')}
        />
        <Notice
          tone="accent"
          icon={CalendarClock}
          title={t('deletion.graceTitle', {days: DELETION_GRACE_DAYS})}
          message={t('deletion.graceMessage')}
        />
        {projects.map(project => (
          <SuccessorPicker
            key={project.id}
            project={project}
            successorId={successors[project.id]}
            onChange={userId => chooseSuccessor(project.id, userId)}
          />
        ))}
      </ScrollContent>
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage', {days: DELETION_GRACE_DAYS})}
          error={request.error ? getErrorText(request.error) : undefined}
          confirmLabel={t('deletion.confirm')}
          isBusy={request.isPending}
          onConfirm={() => request.mutate()}
          onCancel={() => {
            setIsConfirming(false);
            request.reset();
          }}
        >
          {namesWithoutSuccessor.length > 0 && (
            <Notice
              tone="warning"
              icon={Archive}
              title={t('deletion.noSuccessorFor', {
                projects: namesWithoutSuccessor.join(', '),
              })}
              message={t('deletion.withoutSuccessor')}
            />
          )}
        </Dialog>
      )}
    </Screen>
  );
}
