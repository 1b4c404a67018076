import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import type {RepeatWarning} from '../../../models/repeatWeld';
import {useFormat} from '../../../translation/useFormat';
import {Notice} from '../../ui/Notice';

export function RepeatNotice({warning}: {warning: RepeatWarning}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {okCount: count, nearestDistanceM, isProbablySameJoint} = warning;

  if (isProbablySameJoint && nearestDistanceM !== null) {
    return (
      <Notice
        tone="failed"
        icon={TriangleAlert}
        title={t('wizard.repeat.probableTitle')}
        message={t('wizard.repeat.probableMessage', {
          count,
          distance: formatNumber(Math.floor(nearestDistanceM) + 1),
        })}
      />
    );
  }
  const sentences = [
    nearestDistanceM !== null &&
      t('wizard.repeat.nearest', {
        distance: formatNumber(Math.round(nearestDistanceM)),
      }),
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
