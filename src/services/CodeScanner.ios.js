import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';
import BackCamera from './BackCamera';

const OBJECT_TYPES = ['qr'];

const CodeScanner = ({ onScan, ...cameraProps }) => {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      const code = objects.find(isScannedCode);
      if (code?.value) {
        onScan(code.value);
      }
    },
  });

  return <BackCamera {...cameraProps} output={output} />;
};

export default CodeScanner;
