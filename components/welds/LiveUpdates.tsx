import {useEffect} from 'react';

import {watchProject} from '../../services/live/watchProject';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {LastUpdateNotice} from './LastUpdateNotice';

/** Keeps the current project up to date while mounted, and says when it cannot. */
export function LiveUpdates() {
  const services = useServices();
  const {id: projectId} = useCurrentProject();
  useEffect(() => watchProject(services, projectId), [services, projectId]);
  return <LastUpdateNotice />;
}
