import {clearStores} from '../device/database';
import {restartApp} from '../restartApp';
import {useSimulation} from '../simulation';
import {Section, Setting} from './controls';

async function resetPhone() {
  useSimulation.setState(useSimulation.getInitialState());
  await clearStores();
  restartApp();
}

export function PhoneSection() {
  return (
    <Section title="Phone">
      <Setting
        name="appearance"
        label="Appearance"
        options={[
          ['system', 'As the browser'],
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
      />
      <Setting
        name="languageTag"
        label="Language"
        options={[
          ['', 'As the browser'],
          ['en-GB', 'English'],
          ['de-DE', 'Deutsch'],
          ['es-ES', 'Español'],
          ['fr-FR', 'Français'],
          ['it-IT', 'Italiano'],
          ['nl-NL', 'Nederlands'],
        ]}
        onChange={restartApp}
      />
      <Setting
        name="isBluetoothOn"
        label="Bluetooth radio"
        options={[
          [true, 'On'],
          [false, 'Off'],
        ]}
      />
      <Setting
        name="isStorageFull"
        label="Storage"
        options={[
          [false, 'Free space'],
          [true, 'Full'],
        ]}
      />
      <div className="buttons">
        <button onClick={() => restartApp()}>Restart app</button>
        <button onClick={resetPhone}>Reset</button>
      </div>
    </Section>
  );
}
