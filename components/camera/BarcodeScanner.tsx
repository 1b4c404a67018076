import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {createScanFilter, type ScannedLabels} from '../../models/barcodeScan';
import type {ScannedCode} from '../../services/device/cameraViews';
import {createStyles} from '../../stylesheets/theme';
import {darkColors, PAGE_MARGIN} from '../../stylesheets/tokens';
import {usePermission} from '../hooks/usePermission';
import {useServices} from '../ServicesContext';
import {CameraDeniedNotice} from './CameraDeniedNotice';
import {Viewfinder} from './Viewfinder';

type Props = {
  /** Called for each camera frame with at least one trustworthy label. */
  onScan: (labels: ScannedLabels) => void;
  /** Turns the frame green. */
  hasRead?: boolean;
  deniedMessage?: string;
  /** Must give the picture a height. */
  style: StyleProp<ViewStyle>;
  /** Says how to aim. It is left out when there is no picture. */
  instructions?: ReactNode;
};

/** The camera picture with a frame and a torch, or the reason why there is none. */
export function BarcodeScanner({
  onScan,
  hasRead = false,
  deniedMessage,
  style,
  instructions,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {ScannerView} = useServices().device;
  const permission = usePermission('camera');
  const [filterScan] = useState(createScanFilter);

  function handleCodes(codes: ScannedCode[]) {
    const labels = filterScan(codes);
    if (labels.barcode !== null || labels.traceabilityCode !== null) {
      onScan(labels);
    }
  }

  if (permission === 'denied') {
    return (
      <View style={styles.section}>
        <CameraDeniedNotice
          message={deniedMessage ?? t('wizard.camera.deniedForScan')}
        />
      </View>
    );
  }
  return (
    <>
      <Viewfinder
        style={style}
        renderCamera={cameraProps => (
          <>
            {permission === 'granted' && (
              <ScannerView {...cameraProps} onCodesScanned={handleCodes} />
            )}
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
              <View style={[styles.frame, hasRead && styles.readFrame]} />
            </View>
          </>
        )}
      />
      {instructions ? <View style={styles.section}>{instructions}</View> : null}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  section: {padding: PAGE_MARGIN, paddingBottom: 0},
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps the frame clear of the torch button.
    paddingHorizontal: 60,
    pointerEvents: 'none',
  },
  frame: {
    width: '100%',
    maxWidth: 420,
    height: 132,
    maxHeight: '80%',
    borderWidth: 3,
    borderColor: colors.onSolid,
    borderRadius: 16,
  },
  // The camera picture is dark in both themes.
  readFrame: {borderColor: darkColors.ok},
}));
