import {useQuery} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import type {Weld} from '../../../models/api';
import {
  getPhotoUriQuery,
  type PhotoSource,
} from '../../../services/queries/photos';
import {useIsOnline, useServices} from '../../ServicesContext';
import {Icon} from '../../ui/Icon';
import {Section} from '../../ui/SectionLabel';
import {Text} from '../../ui/Text';
import {Tile} from '../../ui/Tile';
import {Touchable} from '../../ui/Touchable';

const THUMBNAIL_SIZE = 84;

type Props = {
  weld: Weld;
  photos: PhotoSource[];
  onOpenPhoto: (index: number) => void;
};

export function PhotoStrip({weld, photos, onOpenPhoto}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {photoCount, receivedPhotoCount} = weld;
  const unlistedIcon = isOnline ? ImageIcon : CloudOff;

  return (
    <Section
      title={t('weldDetail.photos')}
      accessory={
        Math.max(receivedPhotoCount, photos.length) < photoCount && (
          <Text variant="detail" color="warning">
            {t('welds.photosReceived', {
              received: receivedPhotoCount,
              count: photoCount,
            })}
          </Text>
        )
      }
    >
      <View style={styles.strip}>
        {Array.from({length: photoCount}, (_, index) => {
          const photo = photos[index];
          return photo ? (
            <Touchable
              key={photo.id}
              aria-label={t('weldDetail.photoPosition', {
                number: index + 1,
                total: photos.length,
              })}
              onPress={() => onOpenPhoto(index)}
            >
              <Thumbnail photo={photo} />
            </Touchable>
          ) : (
            <Placeholder
              key={index}
              icon={index < receivedPhotoCount ? unlistedIcon : Hourglass}
            />
          );
        })}
      </View>
      {!isOnline && photos.length < receivedPhotoCount && (
        <Text variant="detail" color="secondary">
          {t('weldDetail.photosWhenOnline')}
        </Text>
      )}
    </Section>
  );
}

function Thumbnail({photo}: {photo: PhotoSource}) {
  const services = useServices();
  const query = useQuery(getPhotoUriQuery(services, photo, 'thumbnail'));
  if (!query.data) {
    const pendingIcon = query.isPaused ? CloudOff : ImageIcon;
    return <Placeholder icon={query.isError ? ImageOff : pendingIcon} />;
  }
  return (
    <Tile size={THUMBNAIL_SIZE}>
      <Image
        source={{uri: query.data}}
        resizeMethod="resize"
        style={styles.thumbnail}
      />
    </Tile>
  );
}

function Placeholder({icon}: {icon: LucideIcon}) {
  return (
    <Tile size={THUMBNAIL_SIZE}>
      <Icon icon={icon} color="secondary" />
    </Tile>
  );
}

const styles = StyleSheet.create({
  // It wraps, because a horizontal scroller would compete with the swipe between welds.
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE},
});
