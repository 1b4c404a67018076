import {useState} from 'react';

import type {ScannedLabels} from '../../../models/barcodeScan';
import {addScannedLabels, replaceLabels} from '../../../models/draft';
import {useServices, useUserServices} from '../../ServicesContext';

/** Writes scanned and typed labels to the draft. A barcode is replaced only on request. */
export function useLabelCapture() {
  const {clock, haptics} = useServices().device;
  const draftService = useUserServices().draft;
  const [isRescanning, setIsRescanning] = useState(false);

  async function captureCode(barcode: string, traceabilityCode: string | null) {
    await draftService.update(draft =>
      replaceLabels(draft, barcode, traceabilityCode, clock.getTimeMs()),
    );
    haptics.triggerHaptic('success');
    setIsRescanning(false);
  }

  function captureScan(labels: ScannedLabels) {
    if (!isRescanning) {
      void draftService.update(draft => {
        const changedDraft = addScannedLabels(draft, labels, clock.getTimeMs());
        if (changedDraft !== draft) {
          haptics.triggerHaptic('success');
        }
        return changedDraft;
      });
    } else if (labels.barcode !== null) {
      void captureCode(labels.barcode, labels.traceabilityCode);
    }
  }

  return {
    isRescanning,
    startRescan: () => setIsRescanning(true),
    captureScan,
    captureCode,
  };
}
