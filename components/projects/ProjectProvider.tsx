import {useQuery} from '@tanstack/react-query';
import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Project} from '../../models/api';
import {getProjectQuery} from '../../services/queries/projects';
import {useServices} from '../ServicesContext';
import {Header} from '../ui/Header';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/Screen';

const ProjectContext = createContext<Project | null>(null);

type Props = {projectId: string; children: ReactNode};

/** Renders its children once the project is known, and a whole screen with the reason until then. */
export function ProjectProvider({projectId, children}: Props) {
  const {t} = useTranslation();
  const {api} = useServices();
  const query = useQuery(getProjectQuery(api, projectId));
  if (!query.data) {
    return (
      <Screen header={<Header title={t('projects.project')} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return <ProjectContext value={query.data}>{children}</ProjectContext>;
}

export function useCurrentProject(): Project {
  const project = useContext(ProjectContext);
  if (project === null) {
    throw new Error('useCurrentProject requires a ProjectProvider ancestor');
  }
  return project;
}
