import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MAX_TRACEABILITY_CODE_LENGTH} from '../../models/barcode';
import type {ScannedLabels} from '../../models/barcodeScan';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {BarcodeScanner} from '../camera/BarcodeScanner';
import {useServices} from '../ServicesContext';
import {Button} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {Overlay} from '../ui/Overlay';
import {Text} from '../ui/Text';
import {TextField} from '../ui/TextField';

type Props = {text: string; onChangeText: (text: string) => void};

/** Takes a search from the keyboard or from a label in front of the camera. */
export function SearchField({text, onChangeText}: Props) {
  const {t} = useTranslation();
  const {haptics} = useServices().device;
  const [isScanning, setIsScanning] = useState(false);

  function acceptScan({barcode, traceabilityCode}: ScannedLabels) {
    haptics.triggerHaptic('success');
    onChangeText(barcode ?? traceabilityCode ?? '');
    setIsScanning(false);
  }

  return (
    <View style={styles.field}>
      <TextField
        isLabelHidden
        label={t('components.search')}
        placeholder={t('components.search')}
        icon={Search}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_TRACEABILITY_CODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        accessory={
          <>
            {text !== '' && (
              <IconButton
                icon={X}
                label={t('components.clearSearch')}
                onPress={() => onChangeText('')}
              />
            )}
            <IconButton
              icon={ScanBarcode}
              label={t('components.scan')}
              onPress={() => setIsScanning(true)}
            />
          </>
        }
      />
      {isScanning && (
        <Overlay
          label={t('components.scan')}
          position="bottom"
          onDismiss={() => setIsScanning(false)}
        >
          <BarcodeScanner
            onScan={acceptScan}
            deniedMessage={t('components.cameraDenied')}
            style={styles.scanner}
            instructions={
              <Text color="secondary" align="center">
                {t('components.scanHint')}
              </Text>
            }
          />
          <View style={styles.scanFooter}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => setIsScanning(false)}
            />
          </View>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: PAGE_MARGIN, paddingTop: 12, paddingBottom: 6},
  scanner: {height: 300},
  scanFooter: {padding: PAGE_MARGIN},
});
