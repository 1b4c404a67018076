import type {LucideIcon} from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ExportFormat} from '../../models/api';
import {ChoiceCard} from '../ui/ChoiceCard';
import {Section} from '../ui/SectionLabel';

const FORMATS: {format: ExportFormat; icon: LucideIcon}[] = [
  {format: 'pdf', icon: FileText},
  {format: 'xls', icon: FileSpreadsheet},
  {format: 'csv', icon: Table},
  {format: 'dsv', icon: Columns3},
];
const MIN_CARD_WIDTH = 136;

type Props = {value: ExportFormat; onChange: (format: ExportFormat) => void};

export function FormatSection({value, onChange}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  return (
    <Section title={t('protocols.format')}>
      <View
        role="radiogroup"
        aria-label={t('protocols.format')}
        style={styles.grid}
      >
        {FORMATS.map(({format, icon}) => (
          <ChoiceCard
            key={format}
            icon={icon}
            title={format.toUpperCase()}
            description={t(`protocols.formats.${format}`)}
            isSelected={format === value}
            onPress={() => onChange(format)}
            style={[styles.card, {minWidth: MIN_CARD_WIDTH * fontScale}]}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  card: {flexBasis: '40%', flexGrow: 1},
});
