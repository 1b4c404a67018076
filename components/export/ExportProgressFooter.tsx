import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {ExportProgress} from '../../services/export/downloadExport';
import {useTheme} from '../../stylesheets/theme';
import {Button} from '../ui/Button';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';
import {useAnnouncement} from '../ui/useAnnouncement';

type Props = {progress: ExportProgress; onCancel: () => void};

export function ExportProgressFooter({progress, onCancel}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t(`protocols.stages.${progress.stage}`);
  useAnnouncement(label);
  return (
    <>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        {/* At the end of the row, where a second tap on the Export button is unlikely to land. */}
        <Button
          isCompact
          variant="link"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
      <ProgressBar fraction={progress.fraction} label={label} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
});
