import {act, render, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {BackCamera} from './BackCamera';
import {PhotoCameraView} from './PhotoCameraView';
import {ScannerView} from './ScannerView';
import {useScannerOutput as useAndroidScannerOutput} from './useScannerOutput.android';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {FHD_4_3: 'FHD_4_3'},
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const EXPECTED_CODES = [
  {symbology: 'itf', value: '0123'},
  {symbology: 'other', value: 'batch'},
];

function renderWithTorchOn({hasTorch}) {
  const setTorchMode = jest.fn(async () => {});
  render(<BackCamera isActive isTorchOn />);
  const {ref, onStarted} = Camera.mock.lastCall[0];
  ref.current = {controller: {device: {hasTorch}, setTorchMode}};
  act(onStarted);
  return setTorchMode;
}

test('reports every readable code of an iOS frame', () => {
  const onCodesScanned = jest.fn();
  render(<ScannerView onCodesScanned={onCodesScanned} />);

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    {type: 'interleaved-2-of-5', value: '0123'},
    {type: 'code-128', value: 'batch'},
    {type: 'qr', value: undefined},
  ]);

  expect(onCodesScanned).toHaveBeenCalledWith(EXPECTED_CODES);
});

test('reports every readable code of an Android frame', () => {
  const onFrame = jest.fn();
  renderHook(() => useAndroidScannerOutput(onFrame));

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([
    {format: 'itf', rawValue: '0123'},
    {format: 'code-128', rawValue: 'batch'},
    {format: 'qr-code', rawValue: undefined},
  ]);

  expect(onFrame).toHaveBeenCalledWith(EXPECTED_CODES);
});

test('captures a JPEG of about 1,920 px', () => {
  render(<PhotoCameraView />);

  expect(usePhotoOutput.mock.lastCall[0]).toMatchObject({
    containerFormat: 'jpeg',
    targetResolution: 'FHD_4_3',
  });
});

test('returns a capture as a file URI', async () => {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({filePath: '/tmp/capture.jpg'}),
  });
  render(<PhotoCameraView ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///tmp/capture.jpg');
});

test('switches the torch on once the camera runs', () => {
  expect(renderWithTorchOn({hasTorch: true})).toHaveBeenCalledWith('on');
});

test('ignores the torch on a camera without one', () => {
  expect(renderWithTorchOn({hasTorch: false})).not.toHaveBeenCalled();
});
