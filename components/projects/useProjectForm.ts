import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {Project, ProjectInput} from '../../models/api';
import {PROJECT_MAX_LENGTHS} from '../../models/textLimits';
import {applyProjectUpdate} from '../../services/queries/projects';
import {useServices} from '../ServicesContext';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../ui/textSchemas';

function createProjectSchema(t: TFunction) {
  return z.object({
    name: createRequiredTextSchema(
      t,
      PROJECT_MAX_LENGTHS.name,
      t('projects.nameRequired'),
    ),
    siteAddress: createOptionalTextSchema(t, PROJECT_MAX_LENGTHS.siteAddress),
    clientName: createOptionalTextSchema(t, PROJECT_MAX_LENGTHS.clientName),
    startDate: z.string().nullable(),
    notes: createOptionalTextSchema(t, PROJECT_MAX_LENGTHS.notes),
  });
}

/** Edits `project`, or creates a project if there is none. */
export function useProjectForm(project: Project | undefined) {
  const {t} = useTranslation();
  const {api, device, queryClient} = useServices();
  // A second attempt after a lost response must not create a second project.
  const [newProjectId] = useState(() => createUuid());
  const form = useForm({
    resolver: zodResolver(createProjectSchema(t)),
    defaultValues: {
      name: project?.name ?? '',
      siteAddress: project?.siteAddress ?? '',
      clientName: project?.clientName ?? '',
      startDate: project?.startDate ?? null,
      notes: project?.notes ?? '',
    },
  });
  const save = useMutation({
    mutationFn: (input: ProjectInput) =>
      project
        ? api.projects.updateProject(project.id, input)
        : api.projects.createProject({
            ...input,
            id: newProjectId,
            timeZone: device.locale.getTimeZone(),
          }),
    onSuccess: savedProject => applyProjectUpdate(queryClient, savedProject),
  });
  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    save,
    submitProject: () => form.handleSubmit(input => save.mutate(input))(),
  };
}
