import {millisecondsInHour} from 'date-fns/constants';
import fc from 'fast-check';

import {captureWeld, USER_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import {createSyncHarness} from '../../test/syncHarness';
import {getQueuedPhotoFile} from './photoFiles';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.PROPERTY_SEQUENCE_COUNT ?? 200);
const TIMEOUT_PER_SEQUENCE_MS = 1_000;

const faultArbitrary = fc.constantFrom(
  undefined,
  'network',
  'hang',
  'lostResponse',
  'portalHtml',
  'portalJson',
  'proxyForbidden',
  {status: 503, code: 'service_unavailable'},
  {status: 429, code: 'rate_limited'},
);

const createAction = (type, fields = {}) =>
  fc.record({type: fc.constant(type), ...fields}, {noNullPrototype: true});

const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createAction('saveWeld', {
      photoCount: fc.integer({min: 1, max: 5}),
    }),
  },
  {
    weight: 3,
    arbitrary: createAction('failRequests', {
      faults: fc.array(faultArbitrary, {minLength: 1, maxLength: 8}),
    }),
  },
  {
    weight: 2,
    arbitrary: createAction('killAfter', {
      stepCount: fc.integer({min: 0, max: 40}),
    }),
  },
  {
    weight: 2,
    arbitrary: createAction('advanceTime', {
      seconds: fc.constantFrom(5, 30, 700),
    }),
  },
  createAction('setOnline', {isOnline: fc.boolean()}),
  createAction('failStorage', {
    operation: fc.constantFrom(
      'getItem',
      'setItem',
      'removeItem',
      'getAllKeys',
    ),
    failures: fc.array(fc.boolean(), {minLength: 1, maxLength: 4}),
  }),
  createAction('expireToken'),
  createAction('switchUserAndBack'),
  createAction('retryAll'),
);

async function createSimulation() {
  const phone = await createSyncHarness();
  const {device, server} = phone;
  const capturedWelds = [];
  const requestFaults = [];
  const storageFailures = {
    getItem: [],
    setItem: [],
    removeItem: [],
    getAllKeys: [],
  };
  // As in the wizard, a weld is saved again until Save has succeeded.
  const drafts = new Set();

  server.setFaults(() => requestFaults.shift());
  for (const [name, failures] of Object.entries(storageFailures)) {
    const operation = device.storage[name];
    device.storage[name] = (...args) =>
      failures.shift() ? Promise.reject(new Error('EIO')) : operation(...args);
  }

  async function saveDrafts() {
    for (const weld of drafts) {
      phone.sync.enqueueWeld(weld).then(
        () => drafts.delete(weld),
        () => undefined,
      );
    }
    await flushPromises();
  }

  const actions = {
    async saveWeld({photoCount}) {
      const weld = await captureWeld(device.files, {photoCount});
      const contents = weld.photos.map(photo =>
        device.files.getContent(getQueuedPhotoFile(photo)),
      );
      capturedWelds.push({...weld, contents});
      drafts.add(weld);
      await saveDrafts();
    },
    failRequests: ({faults}) => requestFaults.push(...faults),
    killAfter: ({stepCount}) => phone.process.killAfter(stepCount),
    advanceTime: ({seconds}) => phone.clock.advanceTime(seconds * 1000),
    setOnline: ({isOnline}) => phone.setOnline(isOnline),
    failStorage: ({operation, failures}) =>
      storageFailures[operation].push(...failures),
    expireToken: server.expireAccessTokens,
    async switchUserAndBack() {
      await phone.restartApp();
      await phone.switchUser('user-b');
      await phone.switchUser(USER_ID);
    },
    retryAll() {
      // Not awaited, because the process may be killed meanwhile.
      void phone.sync.retryAll();
    },
  };

  return {
    phone,
    capturedWelds,
    async runAction(action) {
      await actions[action.type](action);
      await flushPromises();
      if (!phone.process.isAlive()) {
        await phone.restartApp();
      }
    },
    /** Ends all faults. The only user actions are reopening the app and Save. */
    async recoverFromFaults() {
      for (const faults of [requestFaults, ...Object.values(storageFailures)]) {
        faults.length = 0;
      }
      if (phone.process.isKillPending()) {
        await phone.restartApp();
      }
      await phone.setOnline(true);
      device.appLifecycle.setForeground(true);
      await saveDrafts();
      await phone.clock.advanceTime(millisecondsInHour);
    },
  };
}

test(
  'any sequence of faults ends with each saved weld and photo on the server exactly once',
  async () => {
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, {minLength: 5, maxLength: 25, size: 'max'}),
      async sequence => {
        const {phone, capturedWelds, runAction, recoverFromFaults} =
          await createSimulation();

        for (const action of sequence) {
          await runAction(action);
        }
        await recoverFromFaults();

        const expectedWelds = capturedWelds.map(({id, input}) => [
          id,
          expect.objectContaining({...input, welderId: USER_ID}),
        ]);
        const expectedPhotos = capturedWelds.flatMap(({id, photos, contents}) =>
          photos.map((photo, index) => [
            photo.id,
            {weldId: id, content: contents[index]},
          ]),
        );
        expect(Object.fromEntries(phone.server.welds)).toEqual(
          Object.fromEntries(expectedWelds),
        );
        expect(Object.fromEntries(phone.server.photos)).toEqual(
          Object.fromEntries(expectedPhotos),
        );
        expect(phone.sync.store.getState()).toEqual({
          entries: [],
          unreadableIds: [],
          hasLoadFailed: false,
        });
      },
    );

    await fc.assert(property, {seed: SEED, numRuns: SEQUENCE_COUNT});
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
