import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

// useCameraDevice returns undefined both while loading and without a camera.
const DEVICE_TIMEOUT_MS = 3000;

const BackCamera = ({ isActive, output, onError, style }) => {
  const device = useCameraDevice('back');

  const reportMissingDevice = useEffectEvent(() =>
    onError(new Error(`no back camera found in ${DEVICE_TIMEOUT_MS} ms`)),
  );

  useEffect(() => {
    if (!device) {
      const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [device]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={style}
    />
  );
};

export default BackCamera;
