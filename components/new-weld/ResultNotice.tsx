import {useTranslation} from 'react-i18next';

import type {Draft} from '../../models/draft';
import {Notice} from '../ui/Notice';
import {OUTCOME_STYLES} from '../welds/OutcomeBadge';

/** The wizard advances by itself after the record, so the following steps show its result. */
export function ResultNotice({draft: {record}}: {draft: Draft}) {
  const {t} = useTranslation();
  if (!record) {
    return null;
  }
  const sentences = [
    t(`wizard.result.${record.result}`, {weldNo: record.unitWeldNo}),
    record.errorCode !== null &&
      t('wizard.review.errorCode', {code: record.errorCode}),
  ];
  return (
    <Notice
      isStrip
      {...OUTCOME_STYLES[record.result]}
      message={sentences.filter(Boolean).join(' · ')}
    />
  );
}
