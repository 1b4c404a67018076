import {SyncButton} from '../sync/SyncButton';
import {Header} from '../ui/Header';
import {Wordmark} from '../ui/Logo';

export function ProjectsHeader() {
  return <Header title={<Wordmark />} right={<SyncButton />} left={null} />;
}
