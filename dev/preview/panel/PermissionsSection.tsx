import type {PermissionStatus} from '../../../services/device/permissions';
import {PERMISSIONS_SECTION_ID} from '../device/permissions';
import {Section, Setting} from './controls';

const OPTIONS: [PermissionStatus, string][] = [
  ['granted', 'Allowed'],
  ['requestable', 'Not asked yet'],
  ['blocked', 'Denied'],
];

export function PermissionsSection() {
  return (
    <Section id={PERMISSIONS_SECTION_ID} title="Permissions">
      <Setting name="camera" label="Camera" options={OPTIONS} />
      <Setting
        name="location"
        label="Location"
        options={[...OPTIONS, ['approximate', 'Approximate only']]}
      />
      <Setting name="bluetooth" label="Bluetooth" options={OPTIONS} />
    </Section>
  );
}
