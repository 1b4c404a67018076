import {useTranslation} from 'react-i18next';

import type {Weld} from '../../../models/api';
import {formatBarcode, parseBarcode} from '../../../models/barcode';
import {useFormat} from '../../../translation/useFormat';
import {useCurrentProject} from '../../projects/ProjectProvider';
import {LabeledValue, ValueGrid} from '../../ui/LabeledValue';
import {useDurationText} from '../useDurationText';

/** Who welded what. */
export function WeldIdentity({weld}: {weld: Weld}) {
  const {t} = useTranslation();
  return (
    <ValueGrid>
      <LabeledValue
        label={t('weldDetail.welder')}
        value={weld.welderName ?? t('common.formerMember')}
      />
      <LabeledValue label={t('weldDetail.unit')} value={weld.unitSerial} />
      <LabeledValue
        label={t('weldDetail.manufacturer')}
        value={weld.manufacturerCode ?? t('weldDetail.unknown')}
      />
      <LabeledValue
        label={t('weldDetail.preparation')}
        value={t(
          weld.checklistDone ? 'weldDetail.checklistDone' : 'welds.notRecorded',
        )}
      />
      <LabeledValue
        isWide
        label={t('weldDetail.barcode')}
        value={formatBarcode(weld.barcode)}
      />
      {weld.traceabilityCode !== null && (
        <LabeledValue
          isWide
          label={t('weldDetail.traceabilityCode')}
          value={formatBarcode(weld.traceabilityCode)}
        />
      )}
    </ValueGrid>
  );
}

/** The values that the fitting's barcode prescribes, for a `ValueGrid`. */
export function NominalValues({barcode}: {barcode: string}) {
  const {t} = useTranslation();
  const {voltageV, fusionTimeS} = parseBarcode(barcode);
  return (
    <>
      {voltageV !== null && (
        <LabeledValue
          label={t('weldDetail.barcodeVoltage')}
          value={`${voltageV} V`}
        />
      )}
      {fusionTimeS !== null && (
        <LabeledValue
          label={t('weldDetail.barcodeFusionTime')}
          value={`${fusionTimeS} s`}
        />
      )}
    </>
  );
}

/** The rest of the unit's record, which the schematic does not show. */
export function UnitRecord({weld}: {weld: Weld}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat(useCurrentProject().timeZone);
  const getDurationText = useDurationText();
  const result = t(`welds.outcomes.${weld.result}`);
  return (
    <ValueGrid>
      <LabeledValue
        label={t('weldDetail.unitResult')}
        value={weld.errorCode ? `${result} (${weld.errorCode})` : result}
      />
      <LabeledValue
        label={t('weldDetail.coolingTime')}
        value={
          weld.coolingTimeS === null
            ? t('welds.notRecorded')
            : getDurationText(weld.coolingTimeS)
        }
      />
      <NominalValues barcode={weld.barcode} />
      <LabeledValue
        label={t('weldDetail.unitClock')}
        value={formatDateTime(weld.unitStartedAt)}
      />
      <LabeledValue
        label={t('weldDetail.recordSource')}
        value={t(
          weld.isRecordSelected
            ? 'weldDetail.recordSelected'
            : 'weldDetail.recordReceived',
        )}
      />
    </ValueGrid>
  );
}
