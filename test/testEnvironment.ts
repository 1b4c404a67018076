import {openSession} from '../dev/memory-api/endpoints/auth';
import {createMemoryBackend} from '../dev/memory-api/memoryBackend';
import {createMemoryState} from '../dev/memory-api/memoryState';
import type {Project, User, Weld} from '../models/api';
import {createSessionStore} from '../services/session/sessionStore';
import {buildProject, buildUser} from './factories';
import {FakeBluetooth} from './fakes/FakeBluetooth';
import {createFakeDevice} from './fakes/fakeDevice';

export type TestEnvironmentOptions = {
  user?: User;
  isSignedIn?: boolean;
  /** `user` joins each project with its `role`. */
  projects?: Project[];
  welds?: Weld[];
};

/** A phone and a server. Rendering again with the same result is an app restart. */
export async function createTestEnvironment({
  user = buildUser(),
  isSignedIn = true,
  projects = [buildProject()],
  welds = [],
}: TestEnvironmentOptions = {}) {
  const fakeDevice = createFakeDevice();
  const {clock} = fakeDevice;
  const device = {...fakeDevice, bluetooth: new FakeBluetooth(clock)};
  const state = createMemoryState({
    users: [user],
    projects,
    memberships: projects.map(({id, role, createdAt}) => ({
      projectId: id,
      userId: user.id,
      role,
      addedAt: createdAt,
    })),
    welds,
  });
  const backend = createMemoryBackend({state, clock});
  if (isSignedIn) {
    await createSessionStore(device).beginSession(openSession(state, user));
  }

  return {
    backend,
    clock,
    device,
    user,
    /** Switches both the phone's connectivity and the path to the server. */
    setOnline(isOnline: boolean) {
      backend.setNetworkMode(isOnline ? 'online' : 'offline');
      device.connectivity.setOnline(isOnline);
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;
