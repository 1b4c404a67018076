import type {RootScreenProps} from '../../navigation/routes';
import {ProjectProvider} from '../projects/ProjectProvider';
import {FilteredWeldList} from './FilteredWeldList';

export function WeldListScreen({route}: RootScreenProps<'WeldList'>) {
  const {projectId, filter, title} = route.params;
  return (
    <ProjectProvider projectId={projectId}>
      <FilteredWeldList title={title} filter={filter} />
    </ProjectProvider>
  );
}
