import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

const decodeQrImage = async file => {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data;
};

/** Reads a chosen or pasted QR image, or the `detail` of a `preview:scan` event. */
const CodeScanner = ({ isActive, onScan, style }) => {
  const [isUnreadable, setIsUnreadable] = useState(false);

  const scanImage = async file => {
    const value = await decodeQrImage(file).catch(() => null);
    setIsUnreadable(!value);
    if (value) {
      onScan(value);
    }
  };

  const handleFileChange = ({ target }) => {
    scanImage(target.files[0]);
    // Choosing the same file again must fire another change event.
    target.value = '';
  };

  const handleScan = useEffectEvent(({ detail }) => onScan(detail));
  const handlePaste = useEffectEvent(({ clipboardData: { files } }) => {
    if (files.length > 0) {
      scanImage(files[0]);
    }
  });

  useEffect(() => {
    if (isActive) {
      const controller = new AbortController();
      const { signal } = controller;
      window.addEventListener('preview:scan', e => handleScan(e), { signal });
      window.addEventListener('paste', e => handlePaste(e), { signal });
      return () => controller.abort();
    }
  }, [isActive]);

  return (
    <View style={style}>
      <div style={styles.viewfinder}>
        <span style={styles.hint}>
          {isUnreadable
            ? 'No QR code in that image. Try another.'
            : 'Preview camera: choose or paste a QR image'}
        </span>
        <input
          type="file"
          accept="image/*"
          aria-label="QR code image"
          disabled={!isActive}
          onChange={handleFileChange}
          style={styles.input}
        />
      </div>
    </View>
  );
};

const styles = {
  viewfinder: {
    position: 'absolute',
    inset: 0,
    display: 'grid',
    placeItems: 'center',
    background: 'radial-gradient(circle at 50% 40%, #4a443e, #171412 85%)',
  },
  hint: {
    maxWidth: 150,
    color: '#e8e2dc',
    font: '13px/1.35 NunitoSans-Regular, system-ui, sans-serif',
    textAlign: 'center',
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    cursor: 'pointer',
  },
};

export default CodeScanner;
