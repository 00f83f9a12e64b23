import { useEffect } from 'react';
import { View } from 'react-native';
import { camera } from '../phone/camera';

export function ScannerView({ onScan, onError, style }) {
  useEffect(() => camera.subscribe({ onScan, onError }), [onScan, onError]);

  return (
    <View style={style}>
      <div className="camera-view" />
    </View>
  );
}
