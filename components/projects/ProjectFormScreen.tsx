import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Project} from '../../models/api';
import type {RootScreenProps} from '../../navigation/routes';
import {useErrorText} from '../../translation/useErrorText';
import {Button} from '../ui/Button';
import {DateField} from '../ui/DateField';
import {FormTextField} from '../ui/FormTextField';
import {CloseButton, Header} from '../ui/Header';
import {InlineError} from '../ui/InlineError';
import {Screen, ScrollContent} from '../ui/Screen';
import {useDiscardGuard} from '../ui/useDiscardGuard';
import {ProjectProvider, useCurrentProject} from './ProjectProvider';
import {useProjectForm} from './useProjectForm';

export function ProjectFormScreen({route}: RootScreenProps<'ProjectForm'>) {
  if (!route.params) {
    return <ProjectForm />;
  }
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <CurrentProjectForm />
    </ProjectProvider>
  );
}

function CurrentProjectForm() {
  return <ProjectForm project={useCurrentProject()} />;
}

function ProjectForm({project}: {project?: Project}) {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const {control, isDirty, save, submitProject} = useProjectForm(project);
  const discardDialog = useDiscardGuard(isDirty && !save.isSuccess);
  const isNew = project === undefined;

  // Leaves in an effect, after the render that lifts the discard guard.
  useEffect(() => {
    if (save.isSuccess && isNew) {
      navigation.navigate('Projects', {screen: 'Active'}, {pop: true});
    } else if (save.isSuccess) {
      navigation.goBack();
    }
  }, [save.isSuccess, isNew, navigation]);

  return (
    <Screen
      header={
        <Header
          title={isNew ? t('projects.newProject') : t('projects.edit')}
          left={<CloseButton />}
        />
      }
      footer={
        <>
          {save.error && <InlineError message={getErrorText(save.error)} />}
          <Button
            label={t('projects.save')}
            isBusy={save.isPending}
            onPress={submitProject}
          />
        </>
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="name"
          label={t('projects.name')}
          hint={isNew ? t('projects.nameHint') : undefined}
          autoFocus={isNew}
        />
        <FormTextField
          control={control}
          name="siteAddress"
          label={t('projects.siteAddress')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="clientName"
          label={t('projects.clientName')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="startDate"
          render={({field}) => (
            <DateField
              label={t('projects.startDate')}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('projects.notes')}
          multiline
        />
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}
