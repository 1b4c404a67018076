import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {CapturedRecord, Draft} from '../../models/draft';
import {
  MAX_BAR_FONT_SCALE,
  PAGE_MARGIN,
  SOLID_COLORS,
} from '../../stylesheets/tokens';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {useAnnouncement} from '../ui/useAnnouncement';
import {OUTCOME_STYLES} from '../welds/outcomeStyles';

/** The wizard advances by itself after the record, so the following steps show its result. */
export function ResultNotice({draft: {record}}: {draft: Draft}) {
  return record && <ResultStrip record={record} />;
}

function ResultStrip({record}: {record: CapturedRecord}) {
  const {t} = useTranslation();
  const sentences = [
    t(`wizard.result.${record.result}`, {weldNo: record.unitWeldNo}),
    record.errorCode !== null &&
      t('wizard.review.errorCode', {code: record.errorCode}),
  ];
  const text = sentences.filter(Boolean).join(' · ');
  useAnnouncement(text);
  const {tone, icon} = OUTCOME_STYLES[record.result];
  return (
    <View style={[styles.strip, {backgroundColor: SOLID_COLORS[tone]}]}>
      <Icon icon={icon} color="onSolid" strokeWidth={3} />
      <Text
        variant="strong"
        color="onSolid"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
  },
  text: {flexShrink: 1},
});
