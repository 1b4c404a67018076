import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {canManageProject} from '../../models/permissions';
import type {RootScreenProps} from '../../navigation/routes';
import {useFormat} from '../../translation/useFormat';
import {Badge} from '../ui/Badge';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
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
  const navigation = useNavigation();
  const project = useCurrentProject();
  const {formatCalendarDate, formatDate} = useFormat(project.timeZone);
  const notSet = t('projects.notSet');
  return (
    <Screen
      header={<Header title={t('projects.details')} />}
      footer={
        canManageProject(project) && (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('projects.edit')}
            onPress={() =>
              navigation.navigate('ProjectForm', {projectId: project.id})
            }
          />
        )
      }
    >
      <ScrollContent>
        <Card style={styles.summary}>
          <Text role="heading" variant="title">
            {project.name}
          </Text>
          <View style={styles.badges}>
            <Badge
              tone={project.status === 'active' ? 'ok' : 'neutral'}
              icon={project.status === 'active' ? HardHat : Archive}
              label={t(`projects.statuses.${project.status}`)}
            />
            <Text variant="label" color="accent">
              {t('common.weldCount', {count: project.weldCount})}
            </Text>
          </View>
        </Card>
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

const styles = StyleSheet.create({
  summary: {gap: 8, padding: 16},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
});
