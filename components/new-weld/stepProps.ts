import type {Draft} from '../../models/draft';

export type StepProps = {
  draft: Draft;
  /** A step's second view: typing, the unit's records or the camera. Back closes it. */
  isSubviewOpen: boolean;
  setSubviewOpen: (isOpen: boolean) => void;
  onBack: () => void;
};
