import {useQuery} from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  getPhotoUriQuery,
  type PhotoSource,
} from '../../../services/queries/photos';
import {createStyles, useTheme} from '../../../stylesheets/theme';
import {PAGE_MARGIN, TOUCH_TARGET} from '../../../stylesheets/tokens';
import {useFormat} from '../../../translation/useFormat';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {useServices} from '../../ServicesContext';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {ModalLayer} from '../../ui/OverlayHost';
import {Text} from '../../ui/Text';
import {Pager} from './Pager';
import {useWeld} from './useWeld';
import {ZoomableImage} from './ZoomableImage';

type Props = {weldId: string; initialIndex: number; onClose: () => void};

export function PhotoViewer({weldId, initialIndex, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const project = useCurrentProject();
  const {formatDateTime} = useFormat(project.timeZone);
  const {photos} = useWeld(project.id, weldId);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const takenAt = photos[index]?.takenAt;
  const getLabel = (photoIndex: number) =>
    t('weldDetail.photoPosition', {
      number: photoIndex + 1,
      total: photos.length,
    });

  function showPhoto(nextIndex: number) {
    setIsZoomed(false);
    setIndex(nextIndex);
  }

  return (
    <ModalLayer label={t('weldDetail.photos')} onDismiss={onClose}>
      <View
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}
      >
        <View style={styles.bar}>
          <IconButton
            variant="bar"
            icon={X}
            label={t('common.close')}
            onPress={onClose}
          />
          <View style={styles.titles}>
            <Text role="heading" variant="heading" color="onSolid">
              {getLabel(index)}
            </Text>
            <Text variant="caption" color="onSolidMuted">
              {takenAt && formatDateTime(takenAt)}
            </Text>
          </View>
          <View style={styles.slot} />
        </View>
        <Pager
          items={photos}
          getKey={photo => photo.id}
          index={index}
          onIndexChange={showPhoto}
          isSwipeEnabled={!isZoomed}
          renderPage={(photo, isActive) => (
            <FullPhoto
              photo={photo}
              label={getLabel(photos.indexOf(photo))}
              isZoomed={isActive && isZoomed}
              onZoomedChange={setIsZoomed}
            />
          )}
        />
        <View style={styles.bar}>
          <View style={styles.slot}>
            {index > 0 && (
              <IconButton
                variant="bar"
                icon={ChevronLeft}
                label={t('weldDetail.previousPhoto')}
                onPress={() => showPhoto(index - 1)}
              />
            )}
          </View>
          <IconButton
            variant="bar"
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(isZoomed ? 'weldDetail.zoomOut' : 'weldDetail.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <View style={styles.slot}>
            {index < photos.length - 1 && (
              <IconButton
                variant="bar"
                icon={ChevronRight}
                label={t('weldDetail.nextPhoto')}
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}

type FullPhotoProps = Omit<ComponentProps<typeof ZoomableImage>, 'uri'> & {
  photo: PhotoSource;
};

/** Shows the thumbnail for as long as the original is not on the phone. */
function FullPhoto({photo, ...imageProps}: FullPhotoProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const services = useServices();
  const original = useQuery(getPhotoUriQuery(services, photo, 'full'));
  const thumbnail = useQuery(getPhotoUriQuery(services, photo, 'thumbnail'));
  const uri = original.data ?? thumbnail.data;
  return (
    <View style={styles.page}>
      {uri !== undefined && <ZoomableImage {...imageProps} uri={uri} />}
      {original.isLoading && (
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          color={colors.onSolid}
          style={styles.message}
        />
      )}
      {!original.data && !original.isFetching && (
        <View style={styles.message}>
          <Text color="onSolid" align="center">
            {original.isPaused
              ? t('weldDetail.originalWhenOnline')
              : t('weldDetail.photoFailed')}
          </Text>
          {!original.isPaused && (
            <Button
              label={t('common.tryAgain')}
              onPress={() => original.refetch()}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.viewfinder},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 4,
  },
  titles: {flex: 1, alignItems: 'center'},
  slot: {width: TOUCH_TARGET},
  page: {flex: 1, justifyContent: 'center'},
  message: {gap: 12, padding: PAGE_MARGIN},
}));
