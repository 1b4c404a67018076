import {useTranslation} from 'react-i18next';

import {DRAFT_STEPS, type DraftStep} from '../../models/draft';

export function useStepTitle() {
  const {t} = useTranslation();
  return (step: DraftStep) =>
    t('wizard.stepTitle', {
      number: DRAFT_STEPS.indexOf(step) + 1,
      total: DRAFT_STEPS.length,
      name: t(`wizard.steps.${step}`),
    });
}
