import { useFocusEffect } from '@react-navigation/native';
import type { BarcodeScanningResult, CameraView } from 'expo-camera';
import { useCallback, useRef, type RefObject } from 'react';

import type { ApiErrorCode } from '../../domain/errors';
import { playHaptic } from '../../feedback/haptics';
import { useCodeLookup } from '../../components/useCodeLookup';

const SCAN_DEBOUNCE_MS = 3_000;

type CodeScanner = {
  cameraRef: RefObject<CameraView | null>;
  isLoading: boolean;
  errorCode: ApiErrorCode | null;
  handleScan: (result: BarcodeScanningResult) => void;
  retryLookup: () => void;
};

/** On Android `data` is a display value, and `raw` can be empty or the string "null". */
function getScannedText({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== 'null' ? raw : data;
}

/** The camera calls `handleScan` on every frame, between renders, so its guards read refs. */
export function useCodeScanner(): CodeScanner {
  const { isLoading, errorCode, hasActiveLookup, lookUpCode } = useCodeLookup();
  const cameraRef = useRef<CameraView>(null);
  const isFocusedRef = useRef(false);
  const lastCodeRef = useRef('');
  const debounceStartRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      // The last code is often still in view when the operator returns.
      debounceStartRef.current = Date.now();
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  async function lookUpLastCode(): Promise<void> {
    cameraRef.current?.pausePreview().catch(console.warn);
    const result = await lookUpCode(lastCodeRef.current);
    if (result.status === 'failed') {
      debounceStartRef.current = Date.now();
      cameraRef.current?.resumePreview().catch(console.warn);
    }
  }

  function handleScan(result: BarcodeScanningResult): void {
    const code = getScannedText(result);
    const isDebounced =
      code === lastCodeRef.current && Date.now() - debounceStartRef.current < SCAN_DEBOUNCE_MS;
    if (!isFocusedRef.current || hasActiveLookup() || isDebounced) {
      return;
    }
    lastCodeRef.current = code;
    playHaptic('mediumImpact');
    void lookUpLastCode();
  }

  return { cameraRef, isLoading, errorCode, handleScan, retryLookup: lookUpLastCode };
}
