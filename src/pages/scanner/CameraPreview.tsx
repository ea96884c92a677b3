import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';

type Props = {
  ref: Ref<CameraView>;
  isTorchOn: boolean;
  /** Stays set during a lookup, because unsetting it rebinds the Android camera. */
  onScan: (result: BarcodeScanningResult) => void;
  onMountError: () => void;
};

// Android reports an EAN-13 with a leading zero as `upc_a`.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'ean13', 'upc_a'] };

export function CameraPreview({ ref, isTorchOn, onScan, onMountError }: Props) {
  // iOS ignores `enableTorch` until the capture session has started.
  const [isCameraReady, setIsCameraReady] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <StatusBar style="light" />
      <CameraView
        ref={ref}
        facing="back"
        enableTorch={isTorchOn && isCameraReady}
        onCameraReady={() => setIsCameraReady(true)}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={onScan}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
