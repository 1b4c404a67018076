import {useSharedFiles} from '../device/shareSheet';
import {Section} from './controls';

export function SharedFilesSection() {
  const {sharedFiles} = useSharedFiles();

  return (
    <Section title="Shared files">
      {sharedFiles.length === 0 && (
        <p>The share sheet downloads files and lists them here.</p>
      )}
      {sharedFiles.map(({name, url}) => (
        <p key={url}>
          <a href={url} download={name}>
            {name}
          </a>
        </p>
      ))}
    </Section>
  );
}
