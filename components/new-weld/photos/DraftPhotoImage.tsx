import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import type {DraftPhoto} from '../../../models/draft';
import {getQueuedPhotoFile} from '../../../services/sync/photoFiles';
import {useFileUri} from '../../hooks/useFileUri';

/** Fills its parent. */
export function DraftPhotoImage({
  photo,
  index,
}: {
  photo: DraftPhoto;
  index: number;
}) {
  const {t} = useTranslation();
  const uri = useFileUri(getQueuedPhotoFile(photo));

  return (
    typeof uri === 'string' && (
      <Image
        accessible
        role="img"
        aria-label={t('wizard.photos.name', {number: index + 1})}
        source={{uri}}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
