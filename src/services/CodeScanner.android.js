import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import BackCamera from './BackCamera';

const BARCODE_FORMATS = ['qr-code'];

const CodeScanner = ({ onScan, onError, ...cameraProps }) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError,
  });

  return <BackCamera {...cameraProps} output={output} onError={onError} />;
};

export default CodeScanner;
