import {useIsFocused} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import type {CameraProps} from '../../services/device/cameraViews';
import {createStyles} from '../../stylesheets/theme';
import {PAGE_MARGIN, TOUCH_TARGET} from '../../stylesheets/tokens';
import {useServices} from '../ServicesContext';
import {IconButton} from '../ui/IconButton';
import {Notice} from '../ui/Notice';

type Props = {
  renderCamera: (props: CameraProps) => ReactNode;
  style: StyleProp<ViewStyle>;
};

/** What the scanner and the photo camera share: the torch, pausing, and a failure to start. */
export function Viewfinder({renderCamera, style}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {appLifecycle} = useServices().device;
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isAvailable, setIsAvailable] = useState(true);
  const markUnavailable = useCallback(() => setIsAvailable(false), []);
  useEffect(
    () => appLifecycle.watchForeground(setIsForeground),
    [appLifecycle],
  );

  if (!isAvailable) {
    return (
      <View style={styles.unavailable}>
        <Notice
          tone="warning"
          icon={CameraOff}
          message={t('wizard.camera.unavailable')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => setIsAvailable(true),
          }}
        />
      </View>
    );
  }
  return (
    <View style={[styles.viewfinder, style]}>
      {renderCamera({
        isActive: isFocused && isForeground,
        isTorchOn,
        onUnavailable: markUnavailable,
      })}
      <IconButton
        variant="overlay"
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={
          isTorchOn ? t('wizard.camera.torchOff') : t('wizard.camera.torchOn')
        }
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  viewfinder: {overflow: 'hidden', backgroundColor: colors.viewfinder},
  unavailable: {padding: PAGE_MARGIN, paddingBottom: 0},
  torch: {
    position: 'absolute',
    top: 8,
    right: 6,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.secondary,
  },
}));
