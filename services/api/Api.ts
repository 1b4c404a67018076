import type {Device} from '../device/Device';
import type {ServerClock} from '../serverClock';
import type {CredentialStore} from './authorizer';
import type {AuthApi} from './endpoints/auth';
import type {DeletionApi} from './endpoints/deletion';
import type {ExportsApi} from './endpoints/exports';
import type {LiveApi} from './endpoints/live';
import type {ProjectsApi} from './endpoints/projects';
import type {TeamApi} from './endpoints/team';
import type {UsersApi} from './endpoints/users';
import type {WeldsApi} from './endpoints/welds';

/** The server, as the app sees it. Every method rejects with an `ApiError`. */
export type Api = {
  auth: AuthApi;
  deletion: DeletionApi;
  exports: ExportsApi;
  live: LiveApi;
  projects: ProjectsApi;
  team: TeamApi;
  users: UsersApi;
  welds: WeldsApi;
};

export type ApiContext = {
  credentials: CredentialStore;
  device: Pick<Device, 'clock' | 'files' | 'fileTransfer'>;
  getLanguage(): string;
  serverClock: ServerClock;
};

export type CreateApi = (context: ApiContext) => Api;
