import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_PHOTO_COUNT, type DraftPhoto} from '../../models/draft';
import {createStyles} from '../../stylesheets/theme';
import {RADIUS} from '../../stylesheets/tokens';
import {useUserServices} from '../ServicesContext';
import {Dialog} from '../ui/Dialog';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {showBanner} from '../ui/showBanner';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {DraftPhotoImage} from './DraftPhotoImage';

type Props = {
  photos: DraftPhoto[];
  canTakePhoto: boolean;
  onTakePhoto: () => void;
};

export function PhotoGrid({photos, canTakePhoto, onTakePhoto}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const draftService = useUserServices().draft;
  const [photoToRemove, setPhotoToRemove] = useState<DraftPhoto | null>(null);

  function removePhoto(photo: DraftPhoto) {
    setPhotoToRemove(null);
    draftService
      .removePhoto(photo)
      .catch(() =>
        showBanner({tone: 'failed', message: t('wizard.storage.failed')}),
      );
  }

  if (photos.length === 0 && !canTakePhoto) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.tile}>
          <DraftPhotoImage photo={photo} index={index} />
          <IconButton
            variant="overlay"
            icon={Trash}
            label={t('wizard.photos.remove', {number: index + 1})}
            onPress={() => setPhotoToRemove(photo)}
            style={styles.remove}
          />
        </View>
      ))}
      {canTakePhoto && photos.length < MAX_PHOTO_COUNT && (
        <Touchable
          onPress={onTakePhoto}
          style={[
            styles.tile,
            styles.take,
            photos.length === 0 && styles.first,
          ]}
        >
          <Icon icon={Camera} color="accent" size={40} strokeWidth={1.8} />
          <Text variant="heading" color="accent" align="center">
            {t('wizard.photos.take')}
          </Text>
        </Touchable>
      )}
      {photoToRemove && (
        <Dialog
          isDestructive
          title={t('wizard.photos.removeTitle')}
          confirmLabel={t('wizard.photos.removeConfirm')}
          onConfirm={() => removePhoto(photoToRemove)}
          onCancel={() => setPhotoToRemove(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 12,
  },
  tile: {
    width: '48.3%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  take: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  first: {width: '100%', aspectRatio: 1.6},
  remove: {position: 'absolute', top: 4, right: 4},
}));
