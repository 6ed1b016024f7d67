import { act, render } from '@testing-library/react-native';
import { useCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import AndroidCodeScanner from '../../src/services/CodeScanner.android';
import IosCodeScanner from '../../src/services/CodeScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => useCameraDevice.mockReturnValue({ id: 'back' }));

describe.each([
  {
    platform: 'Android',
    CodeScanner: AndroidCodeScanner,
    emitCodes: values =>
      useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(
        values.map(rawValue => ({ rawValue })),
      ),
  },
  {
    platform: 'iOS',
    CodeScanner: IosCodeScanner,
    emitCodes: values =>
      useObjectOutput.mock.lastCall[0].onObjectsScanned(
        values.map(value => ({ value })),
      ),
  },
])('on $platform', ({ CodeScanner, emitCodes }) => {
  test('reports a scanned value', () => {
    const onScan = jest.fn();
    render(<CodeScanner isActive onScan={onScan} />);

    emitCodes(['K7M4XP']);

    expect(onScan).toHaveBeenCalledWith('K7M4XP');
  });

  test('ignores a frame without a code', () => {
    const onScan = jest.fn();
    render(<CodeScanner isActive onScan={onScan} />);

    emitCodes([]);

    expect(onScan).not.toHaveBeenCalled();
  });

  test('reports an error when no camera appears before the timeout', () => {
    useCameraDevice.mockReturnValue(undefined);
    const onError = jest.fn();
    render(<CodeScanner isActive onError={onError} />);

    act(() => jest.runAllTimers());

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });

  test('reports no error when the camera loads in time', () => {
    useCameraDevice.mockReturnValueOnce(undefined);
    const onError = jest.fn();
    const { rerender } = render(<CodeScanner isActive onError={onError} />);

    rerender(<CodeScanner isActive onError={onError} />);
    act(() => jest.runAllTimers());

    expect(onError).not.toHaveBeenCalled();
  });
});
