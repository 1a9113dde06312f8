import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraFeedProps } from './cameraProps';

export function CameraFeed({ symbologies, torch, onRead, onReady, onFailed }: CameraFeedProps): ReactElement {
  // Unlocking the phone between two shelves would take the hand that is not free.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: symbologies }}
      // On Android `data` is a display value, which may lack the separators of a GS1 code.
      onBarcodeScanned={({ raw, data, type }) => onRead(raw ?? data, type, performance.now())}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onFailed}
    />
  );
}
