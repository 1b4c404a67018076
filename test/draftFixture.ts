import i18next from 'i18next';

import {
  CHECKLIST_ITEMS,
  setBarcode,
  toggleChecklistItem,
  type Draft,
} from '../models/draft';
import {createServices} from '../services/createServices';
import {createUserServices} from '../services/createUserServices';
import {SUPERVISION_INTERVAL_MS} from '../services/welding-unit/UnitDriver';
import {SAMPLE_FITTINGS} from '../dev/samples/fittings';
import {buildProject} from './factories';
import {DEFAULT_UNIT, FakeBluetooth} from './fakes/FakeBluetooth';
import {flushPromises} from './fakes/manualClock';
import {createTestEnvironment, type TestEnvironment} from './testEnvironment';

export const OTHER_UNIT = {name: 'Van 1', serial: 'EF-20388', lastWeldNo: 1247};

/** Starts the real services without a screen. Pass `existingEnvironment` for a restart. */
export async function startDraftFixture(
  existingEnvironment?: TestEnvironment,
  userId?: string,
) {
  const environment = existingEnvironment ?? (await createOfflineEnvironment());
  const {backend, clock, device} = environment;
  const services = createServices({
    device,
    createApi: backend.createApi,
    i18n: i18next,
  });
  const stopServices = services.start();
  await flushPromises();
  const userServices = createUserServices(
    services,
    userId ?? environment.user.id,
  );
  await userServices.load();
  const stopUserServices = userServices.start();
  const {draft: draftService, sync} = userServices;
  let closeWizard = () => {};
  await flushPromises();

  const fixture = {
    ...environment,
    draftService,
    services,
    sync,
    unit: device.bluetooth.getUnit(),

    getDraft(): Draft {
      const {draft} = draftService.store.getState();
      if (!draft) {
        throw new Error('The draft store holds no draft');
      }
      return draft;
    },
    getPhase: () => draftService.matcher.getPhase(fixture.getDraft()),
    /** Long enough for a reconnect or a status poll. */
    waitForSupervision: () => clock.advanceTime(SUPERVISION_INTERVAL_MS),

    async openWizard() {
      closeWizard = draftService.openWizard();
      await flushPromises();
    },
    closeWizard() {
      closeWizard();
      closeWizard = () => {};
    },
    async connectUnit({name, serial} = DEFAULT_UNIT) {
      await services.unit.connect({peripheralId: serial, name, serial});
      await flushPromises();
    },
    async advanceToBarcode() {
      await draftService.create(buildProject());
      await fixture.openWizard();
      await fixture.connectUnit();
      await draftService.update(draft =>
        CHECKLIST_ITEMS.reduce(toggleChecklistItem, draft),
      );
    },
    scanBarcode: (code: string = SAMPLE_FITTINGS.coupler.barcode) =>
      draftService.update(draft => setBarcode(draft, code, clock.getTimeMs())),
    async enterWeldStep() {
      await fixture.scanBarcode();
      await draftService.goToStep('weld');
      await flushPromises();
    },
    async advanceToWeld() {
      await fixture.advanceToBarcode();
      await fixture.enterWeldStep();
    },
    async emitFix(fix?: Parameters<typeof device.location.emitFix>[0]) {
      device.location.emitFix(fix);
      await flushPromises();
    },
    async finishWeld(
      ...result: Parameters<ReturnType<FakeBluetooth['getUnit']>['finishWeld']>
    ) {
      device.bluetooth.getUnit().finishWeld(...result);
      await flushPromises();
    },
    async advanceToReview() {
      await fixture.advanceToWeld();
      await fixture.emitFix();
      await fixture.finishWeld();
      await draftService.addPhoto('file:///temporary/capture.jpg');
      await draftService.goToStep('review');
    },

    /** Ends the process: only storage, files, the units and the server remain. */
    stopApp() {
      fixture.closeWizard();
      stopUserServices();
      stopServices();
    },
  };
  return fixture;
}

export type DraftFixture = Awaited<ReturnType<typeof startDraftFixture>>;

export async function startAtWeldStep() {
  const fixture = await startDraftFixture();
  await fixture.advanceToWeld();
  return fixture;
}

export function restartApp(fixture: DraftFixture, userId?: string) {
  fixture.stopApp();
  return startDraftFixture(fixture, userId);
}

/** Offline, so that a saved weld stays in the queue until a test goes online. */
async function createOfflineEnvironment(): Promise<TestEnvironment> {
  const environment = await createTestEnvironment();
  environment.setOnline(false);
  environment.device.bluetooth = new FakeBluetooth(environment.clock, [
    DEFAULT_UNIT,
    OTHER_UNIT,
  ]);
  return environment;
}
