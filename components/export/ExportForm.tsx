import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  DATE_PRESETS,
  type ExportOptions,
  hasInvalidDelimiter,
  hasReversedDates,
  RESULT_FILTERS,
  SEPARATORS,
} from '../../models/exportOptions';
import {DateField} from '../ui/DateField';
import {SwitchRow} from '../ui/SwitchRow';
import {TextField} from '../ui/TextField';
import {ChipSection} from './ChipSection';
import {FormatSection} from './FormatSection';

const MIN_DATE_FIELD_WIDTH = 150;

type Props = {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
};

export function ExportForm({options, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <FormatSection
        value={options.format}
        onChange={format => onChange({format})}
      />
      {options.format === 'pdf' && (
        <SwitchRow
          label={t('protocols.includePhotos')}
          description={t('protocols.includePhotosHint')}
          value={options.includePhotos}
          onChange={includePhotos => onChange({includePhotos})}
        />
      )}
      {options.format === 'dsv' && (
        <SeparatorSection options={options} onChange={onChange} />
      )}
      <DateSection options={options} onChange={onChange} />
      <ChipSection
        title={t('protocols.result')}
        values={RESULT_FILTERS}
        selectedValue={options.resultFilter}
        getLabel={value => t(`protocols.results.${value}`)}
        onSelect={resultFilter => onChange({resultFilter})}
      />
    </>
  );
}

function SeparatorSection({options, onChange}: Props) {
  const {t} = useTranslation();
  const hasError =
    options.customSeparator !== '' && hasInvalidDelimiter(options);
  return (
    <ChipSection
      title={t('protocols.separator')}
      values={SEPARATORS}
      selectedValue={options.separator}
      getLabel={value => t(`protocols.separators.${value}`)}
      onSelect={separator => onChange({separator})}
    >
      {options.separator === 'other' && (
        <TextField
          label={t('protocols.customSeparator')}
          hint={t('protocols.customSeparatorHint')}
          error={hasError ? t('errors.invalid_delimiter') : undefined}
          value={options.customSeparator}
          onChangeText={customSeparator => onChange({customSeparator})}
          autoFocus={options.customSeparator === ''}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
        />
      )}
    </ChipSection>
  );
}

function DateSection({options, onChange}: Props) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const fieldStyle = [
    styles.date,
    {minWidth: MIN_DATE_FIELD_WIDTH * fontScale},
  ];
  return (
    <ChipSection
      title={t('protocols.dates')}
      values={DATE_PRESETS}
      selectedValue={options.datePreset}
      getLabel={value => t(`protocols.datePresets.${value}`)}
      onSelect={datePreset => onChange({datePreset})}
    >
      {options.datePreset === 'custom' && (
        <View style={styles.dates}>
          <View style={fieldStyle}>
            <DateField
              label={t('protocols.from')}
              value={options.customFrom}
              onChange={customFrom => onChange({customFrom})}
            />
          </View>
          <View style={fieldStyle}>
            <DateField
              label={t('protocols.to')}
              value={options.customTo}
              onChange={customTo => onChange({customTo})}
              error={
                hasReversedDates(options)
                  ? t('errors.date_range_reversed')
                  : undefined
              }
            />
          </View>
        </View>
      )}
    </ChipSection>
  );
}

const styles = StyleSheet.create({
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  date: {flexBasis: '40%', flexGrow: 1},
});
