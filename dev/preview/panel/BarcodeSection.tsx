import type {ScannedCode} from '../../../services/device/cameraViews';
import {
  SAMPLE_FITTINGS,
  SAMPLE_TRACEABILITY_CODE,
} from '../../samples/fittings';
import {presentCodes} from '../device/ScannerView';
import {Section} from './controls';

const {coupler, largeCoupler, elbow, reducer, tee, saddle} = SAMPLE_FITTINGS;

const createItfCode = (value: string): ScannedCode => ({
  symbology: 'itf',
  value,
});
const traceabilityCode: ScannedCode = {
  symbology: 'other',
  value: SAMPLE_TRACEABILITY_CODE,
};

const LABELS = {
  'Coupler d110': [createItfCode(coupler.barcode)],
  'Coupler d160': [createItfCode(largeCoupler.barcode)],
  'Elbow d63': [createItfCode(elbow.barcode)],
  'Reducer d90': [createItfCode(reducer.barcode)],
  'Tee d110': [createItfCode(tee.barcode)],
  'Saddle d110': [createItfCode(saddle.barcode)],
  'Two labels': [createItfCode(coupler.barcode), traceabilityCode],
  'Wrong check digit': [createItfCode(`${coupler.barcode.slice(0, -1)}0`)],
};

export type SampleLabelName = keyof typeof LABELS;

export function BarcodeSection() {
  return (
    <Section title="Barcodes">
      <p>Holds a label in front of the scanner.</p>
      <div className="buttons">
        {Object.entries(LABELS).map(([name, codes]) => (
          <button
            key={name}
            title={codes.map(code => code.value).join(', ')}
            onClick={() => presentCodes(codes)}
          >
            {name}
          </button>
        ))}
      </div>
    </Section>
  );
}
