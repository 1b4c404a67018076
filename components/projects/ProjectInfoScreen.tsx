import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {useFormat} from '../../translation/useFormat';
import {Header} from '../ui/Header';
import {LabeledValue, ValueGrid} from '../ui/LabeledValue';
import {Screen, ScrollContent} from '../ui/Screen';
import {Text} from '../ui/Text';
import {ProjectProvider, useCurrentProject} from './ProjectProvider';

export function ProjectInfoScreen({route}: RootScreenProps<'ProjectInfo'>) {
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <ProjectInfo />
    </ProjectProvider>
  );
}

function ProjectInfo() {
  const {t} = useTranslation();
  const project = useCurrentProject();
  const {formatCalendarDate, formatDate} = useFormat(project.timeZone);
  const notSet = t('projects.notSet');
  return (
    <Screen header={<Header title={t('projects.details')} />}>
      <ScrollContent>
        <Text role="heading" variant="title">
          {project.name}
        </Text>
        <ValueGrid>
          <LabeledValue
            isWide
            label={t('projects.siteAddress')}
            value={project.siteAddress ?? notSet}
          />
          <LabeledValue
            isWide
            label={t('projects.clientName')}
            value={project.clientName ?? notSet}
          />
          <LabeledValue
            label={t('projects.startDate')}
            value={
              project.startDate ? formatCalendarDate(project.startDate) : notSet
            }
          />
          <LabeledValue
            label={t('projects.timeZone')}
            value={project.timeZone}
          />
          <LabeledValue
            label={t('projects.yourRole')}
            value={t(`common.roles.${project.role}`)}
          />
          {project.completedAt && (
            <LabeledValue
              label={t('projects.completedOn')}
              value={formatDate(project.completedAt)}
            />
          )}
          {project.notes && (
            <LabeledValue
              isWide
              label={t('projects.notes')}
              value={project.notes}
            />
          )}
        </ValueGrid>
      </ScrollContent>
    </Screen>
  );
}
