import ImageOff from 'lucide-react-native/icons/image-off';
import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import {useServices} from '../ServicesContext';
import {Icon} from '../ui/Icon';
import {Tile} from '../ui/Tile';

export function QueuedPhotoTile({fileName}: {fileName: string}) {
  const {files} = useServices().device;
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    files
      .getUri({directory: 'documents', name: fileName})
      .then(setUri, () => setUri(null));
  }, [files, fileName]);

  return (
    <Tile>
      {uri ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMethod="resize"
          onError={() => setUri(null)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && <Icon icon={ImageOff} color="secondary" />}
    </Tile>
  );
}
