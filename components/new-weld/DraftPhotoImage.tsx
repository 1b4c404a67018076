import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import type {DraftPhoto} from '../../models/draft';
import {getQueuedPhotoFile} from '../../services/sync/photoFiles';
import {useServices} from '../ServicesContext';

/** Fills its parent. */
export function DraftPhotoImage({
  photo,
  index,
}: {
  photo: DraftPhoto;
  index: number;
}) {
  const {t} = useTranslation();
  const {files} = useServices().device;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void files.getUri(getQueuedPhotoFile(photo)).then(setUri);
  }, [files, photo]);

  return (
    uri !== null && (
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
