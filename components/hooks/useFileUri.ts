import {useEffect, useState} from 'react';

import type {FileRef} from '../../services/device/files';
import {useServices} from '../ServicesContext';

/** Undefined while loading, and null if the file does not exist. */
export function useFileUri({
  directory,
  name,
}: FileRef): string | null | undefined {
  const {files} = useServices().device;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    files.getUri({directory, name}).then(setUri, () => setUri(null));
  }, [files, directory, name]);
  return uri;
}
