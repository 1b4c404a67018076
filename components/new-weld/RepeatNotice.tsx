import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {RepeatWarning} from '../../models/repeatWeld';
import {useFormat} from '../../translation/useFormat';
import {Notice} from '../ui/Notice';

export function RepeatNotice({warning}: {warning: RepeatWarning}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {okCount: count, nearestDistanceM, isProbablySameJoint} = warning;
  const distance =
    nearestDistanceM === null
      ? null
      : formatNumber(Math.floor(nearestDistanceM));

  if (isProbablySameJoint) {
    return (
      <Notice
        tone="failed"
        icon={TriangleAlert}
        title={t('wizard.repeat.probableTitle')}
        message={t('wizard.repeat.probableMessage', {count, distance})}
      />
    );
  }
  const sentences = [
    distance !== null && t('wizard.repeat.nearest', {distance}),
    t('wizard.repeat.message'),
  ];
  return (
    <Notice
      tone="warning"
      icon={Copy}
      title={t('wizard.repeat.title', {count})}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
