import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {Draft} from '../../models/draft';
import {Notice} from '../ui/Notice';

const APPEARANCES = {
  ok: {tone: 'ok', icon: CircleCheck},
  failed: {tone: 'failed', icon: CircleX},
  aborted: {tone: 'warning', icon: TriangleAlert},
} as const;

/** The wizard advances by itself after the record, so the following steps show its result. */
export function ResultNotice({draft: {record}}: {draft: Draft}) {
  const {t} = useTranslation();
  if (!record) {
    return null;
  }
  const sentences = [
    t(`wizard.result.${record.result}`, {weldNo: record.unitWeldNo}),
    record.errorCode !== null && t('wizard.review.errorCode', {code: record.errorCode}),
  ];
  return <Notice isStrip {...APPEARANCES[record.result]} message={sentences.filter(Boolean).join(' · ')} />;
}
