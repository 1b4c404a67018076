import type {Backend} from '../backend';
import {BarcodeSection} from './BarcodeSection';
import {LoginSection} from './LoginSection';
import {MailSection} from './MailSection';
import {PermissionsSection} from './PermissionsSection';
import {PhoneSection} from './PhoneSection';
import {ReceptionSection} from './ReceptionSection';
import {SharedFilesSection} from './SharedFilesSection';
import {UnitSection} from './UnitSection';

type Props = {backend: Backend; loginError: Error | null};

export function ControlPanel({backend, loginError}: Props) {
  return (
    <>
      <header>
        <h1>Trenchlog preview</h1>
        <p>{backend.description} The phone's hardware is simulated.</p>
      </header>
      <div className="sections">
        <LoginSection error={loginError} />
        <MailSection backend={backend} />
        <BarcodeSection />
        <UnitSection />
        <ReceptionSection />
        <PermissionsSection />
        <PhoneSection />
        <SharedFilesSection />
      </div>
    </>
  );
}
