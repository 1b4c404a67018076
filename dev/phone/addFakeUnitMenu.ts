import {DevSettings} from 'react-native';

import type {FakeBluetooth} from '../../test/fakes/FakeBluetooth';

/** Adds the fake unit's controls to React Native's Dev Menu, which a shake opens. */
export function addFakeUnitMenu(bluetooth: FakeBluetooth): void {
  const unit = bluetooth.getUnit();
  const actions = {
    'start a 20 s weld': () => unit.startWeld({durationS: 20}),
    'finish ok': () => unit.finishWeld('ok'),
    'fail with E21': () => unit.finishWeld('failed', 'E21'),
    abort: () => unit.finishWeld('aborted'),
    'drop the link': () => bluetooth.dropLink(),
  };
  for (const [title, runAction] of Object.entries(actions)) {
    DevSettings.addMenuItem(`Fake unit: ${title}`, runAction);
  }
}
