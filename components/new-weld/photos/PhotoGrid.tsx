import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_PHOTO_COUNT, type DraftPhoto} from '../../../models/draft';
import {useLayout} from '../../../stylesheets/layout';
import {createStyles} from '../../../stylesheets/theme';
import {MAX_BAR_FONT_SCALE, RADIUS} from '../../../stylesheets/tokens';
import {useUserServices} from '../../ServicesContext';
import {Dialog} from '../../ui/Dialog';
import {Icon} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {showBanner} from '../../ui/showBanner';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {DraftPhotoImage} from './DraftPhotoImage';

const CELL_PADDING = 5;

type Props = {
  photos: DraftPhoto[];
  canTakePhoto: boolean;
  onTakePhoto: () => void;
};

export function PhotoGrid({photos, canTakePhoto, onTakePhoto}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const draftService = useUserServices().draft;
  const {hasLargeText, isShort, isTablet} = useLayout();
  const hasThreeColumns = isTablet || (isShort && !hasLargeText);
  const isTileSmall = hasThreeColumns && !isTablet && photos.length > 0;
  const cellStyle = [styles.cell, hasThreeColumns && styles.third];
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
        <View key={photo.id} style={cellStyle}>
          <View style={styles.tile}>
            <DraftPhotoImage photo={photo} index={index} />
            <IconButton
              variant="thumbnail"
              icon={Trash}
              label={t('wizard.photos.remove', {number: index + 1})}
              onPress={() => setPhotoToRemove(photo)}
              style={styles.remove}
            />
          </View>
        </View>
      ))}
      {canTakePhoto && photos.length < MAX_PHOTO_COUNT && (
        <View style={photos.length === 0 ? styles.firstCell : cellStyle}>
          <Touchable onPress={onTakePhoto} style={[styles.tile, styles.take]}>
            <Icon
              icon={Camera}
              color="accent"
              size={isTileSmall ? 28 : 40}
              strokeWidth={1.8}
            />
            <Text
              variant={isTileSmall ? 'label' : 'heading'}
              color="accent"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('wizard.photos.take')}
            </Text>
          </Touchable>
        </View>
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
    margin: -CELL_PADDING,
  },
  cell: {width: '50%', aspectRatio: 1, padding: CELL_PADDING},
  third: {width: '33.3%'},
  firstCell: {width: '100%', height: 200, padding: CELL_PADDING},
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  take: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  remove: {position: 'absolute', top: 0, right: 0},
}));
