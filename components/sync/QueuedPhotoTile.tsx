import ImageOff from 'lucide-react-native/icons/image-off';
import {Image, StyleSheet} from 'react-native';

import type {CapturedPhoto} from '../../models/syncQueue';
import {getQueuedPhotoFile} from '../../services/sync/photoFiles';
import {useFileUri} from '../hooks/useFileUri';
import {Icon} from '../ui/Icon';
import {Tile} from '../ui/Tile';

export function QueuedPhotoTile({photo}: {photo: CapturedPhoto}) {
  const uri = useFileUri(getQueuedPhotoFile(photo));
  return (
    <Tile>
      {uri ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && <Icon icon={ImageOff} color="secondary" />}
    </Tile>
  );
}
