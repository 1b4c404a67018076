import type {CreateApi} from '../../services/api/Api';
import type {MailMessage} from '../mail';

/** The real server with its mail sink, or the in-memory API. */
export type Backend = {
  description: string;
  createApi: CreateApi;
  /** Returns the newest message first. */
  listMessages(): Promise<MailMessage[]>;
};
