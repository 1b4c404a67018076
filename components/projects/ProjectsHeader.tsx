import {Header} from '../ui/Header';
import {Wordmark} from '../ui/Logo';

export function ProjectsHeader() {
  return <Header title={<Wordmark />} left={null} />;
}
