import {useId, useState} from 'react';
import {useStore} from 'zustand';

import {bluetooth} from '../device/bluetooth';
import {Section} from './controls';

export function UnitSection() {
  const selectId = useId();
  const [serial, setSerial] = useState<string>();
  const [errorCode, setErrorCode] = useState('E21');
  const unit = bluetooth.getUnit(serial);
  const {isInRange} = useStore(unit.store);
  const {isWelding, weldNo, elapsedS, plannedDurationS} = unit.getStatus();

  return (
    <Section title="Welding unit">
      <div className="field">
        <label htmlFor={selectId}>Unit</label>
        <select id={selectId} onChange={event => setSerial(event.target.value)}>
          {bluetooth.units.map(({options}) => (
            <option key={options.serial} value={options.serial}>
              {options.name} · {options.serial}
            </option>
          ))}
        </select>
      </div>
      <label className="field">
        Error code
        <input
          value={errorCode}
          maxLength={16}
          onChange={event => setErrorCode(event.target.value)}
        />
      </label>
      <output>
        {isWelding
          ? `Weld ${weldNo} running, ${elapsedS} of ${plannedDurationS} s`
          : `Idle after weld ${weldNo}`}
      </output>
      <div className="buttons">
        <button disabled={isWelding} onClick={() => unit.startWeld()}>
          Start weld
        </button>
        <button onClick={() => unit.finishWeld('ok')}>Finish ok</button>
        <button onClick={() => unit.finishWeld('failed', errorCode || null)}>
          Fail
        </button>
        <button onClick={() => unit.finishWeld('aborted', errorCode || null)}>
          Abort
        </button>
      </div>
      <div className="buttons">
        <button onClick={() => bluetooth.dropLink()}>Drop link</button>
        <button onClick={() => unit.setInRange(!isInRange)}>
          {isInRange ? 'Leave range' : 'Return to range'}
        </button>
        <button onClick={() => unit.resetCounter()}>Reset counter</button>
      </div>
    </Section>
  );
}
