import type {
  Photo,
  Project,
  ReceivedInvite,
  Role,
  User,
  Weld,
  WeldHistoryEntry,
} from '../../models/api';

export type StoredProject = Omit<Project, 'lastWeldAt' | 'role' | 'weldCount'>;

export type Membership = {
  projectId: string;
  userId: string;
  role: Role;
  addedAt: string;
};

export type StoredInvite = Omit<
  ReceivedInvite,
  'projectName' | 'projectStatus' | 'siteAddress'
> & {token: string};

/** `text` is a sign-in code or an invite link. */
export type Mail = {kind: 'code' | 'invite'; email: string; text: string};

/** The whole database. It survives `JSON.stringify`. */
export type MemoryState = {
  users: User[];
  projects: StoredProject[];
  memberships: Membership[];
  invites: StoredInvite[];
  welds: Weld[];
  photos: Photo[];
  history: (WeldHistoryEntry & {weldId: string})[];
  sessions: {userId: string; accessToken: string; refreshToken: string}[];
  /** The unused sign-in code of each email. */
  codes: Record<string, string>;
  /** Oldest first. */
  mails: Mail[];
};

export function createMemoryState(
  seed: Partial<MemoryState> = {},
): MemoryState {
  return {
    users: [],
    projects: [],
    memberships: [],
    invites: [],
    welds: [],
    photos: [],
    history: [],
    sessions: [],
    codes: {},
    mails: [],
    ...seed,
  };
}
