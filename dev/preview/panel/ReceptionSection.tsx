import {useSimulation} from '../simulation';
import {Section, Setting} from './controls';

const DEGREES_PER_12_M = 12 / 111_320;

function moveNorth() {
  useSimulation.setState(({lat}) => ({lat: lat + DEGREES_PER_12_M}));
}

export function ReceptionSection() {
  const {lat, lng} = useSimulation();

  return (
    <Section title="Reception">
      <Setting
        name="network"
        label="Network"
        options={[
          ['online', 'Online'],
          ['slow', 'Slow'],
          ['stalled', 'No answer'],
          ['offline', 'Offline'],
          ['refusing', 'Server refuses (503)'],
        ]}
      />
      <Setting
        name="gps"
        label="GPS"
        options={[
          ['accurate', 'Accurate, 4 m'],
          ['inaccurate', 'Inaccurate, 60 m'],
          ['noFix', 'No fix'],
          ['off', 'Switched off'],
        ]}
      />
      <div className="field">
        <p>
          {lat.toFixed(5)}, {lng.toFixed(5)}
        </p>
        <button onClick={moveNorth}>Walk 12 m</button>
      </div>
    </Section>
  );
}
