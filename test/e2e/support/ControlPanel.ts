import type {Locator, Page} from '@playwright/test';

import type {NetworkMode} from '../../../dev/networkMode';
import type {SampleLabelName} from '../../../dev/preview/panel/BarcodeSection';
import type {GpsMode} from '../../../dev/preview/simulation';
import type {PermissionStatus} from '../../../services/device/permissions';

const FINISH_BUTTON_NAMES = {ok: 'Finish ok', failed: 'Fail', aborted: 'Abort'};

/** The preview's controls for the simulated hardware and surroundings. */
export class ControlPanel {
  readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', {name: 'Control panel'});
  }

  pressButton(name: string) {
    return this.root.getByRole('button', {name, exact: true}).click();
  }

  async selectOption(label: string, value: string) {
    await this.root.getByLabel(label, {exact: true}).selectOption(value);
  }

  scanLabel(name: SampleLabelName = 'Coupler d110') {
    return this.pressButton(name);
  }

  startWeld() {
    return this.pressButton('Start weld');
  }

  /** Starts a weld if none is running. `errorCode` applies unless `result` is ok. */
  async finishWeld(
    result: keyof typeof FINISH_BUTTON_NAMES = 'ok',
    errorCode = 'E21',
  ) {
    await this.root.getByLabel('Error code').fill(errorCode);
    await this.pressButton(FINISH_BUTTON_NAMES[result]);
  }

  setNetwork(mode: NetworkMode) {
    return this.selectOption('Network', mode);
  }

  setGps(mode: GpsMode) {
    return this.selectOption('GPS', mode);
  }

  setPermission(
    label: 'Camera' | 'Location' | 'Bluetooth',
    status: PermissionStatus,
  ) {
    return this.selectOption(label, status);
  }
}
