import {
  Camera,
  isScannedCode,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would make useObjectOutput rebuild the output on every render.
const SCANNED_TYPES = ['qr'];

/** Calls `onScan` for every frame in which a QR code is visible. */
export function ScannerView({ onScan, onError, style }) {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(
        object => isScannedCode(object) && object.value,
      );
      if (code) {
        onScan(code.value);
      }
    },
  });

  return (
    <Camera
      device="back"
      isActive
      onError={onError}
      orientationSource="interface"
      outputs={[objectOutput]}
      style={style}
    />
  );
}
