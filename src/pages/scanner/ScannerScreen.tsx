import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Camera, CameraSlash, Repeat } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { PrimaryButton } from '../../components/PrimaryButton';
import { StatusMessage } from '../../components/StatusMessage';
import { useIsOffline } from '../../components/useIsOffline';
import { cameraColors } from '../../theme/colors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { CameraFallback } from './CameraFallback';
import { CameraOverlay } from './CameraOverlay';
import { CameraPreview } from './CameraPreview';
import { useCameraAccess } from './useCameraAccess';
import { useCodeScanner } from './useCodeScanner';

export function ScannerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Controls only the banner: the state can be stale on iOS, so a lookup is attempted regardless.
  const isOffline = useIsOffline();
  const { accessStatus, requestAccess } = useCameraAccess();
  const { cameraRef, isLoading, errorCode, handleScan, retryLookup } = useCodeScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);

  const openManualEntry = () => navigation.navigate('ManualEntry');

  if (accessStatus === 'denied' || accessStatus === 'blocked') {
    return (
      <CameraFallback isOffline={isOffline} onEnterManually={openManualEntry}>
        <StatusMessage
          icon={Camera}
          title={t('scanner.permissionTitle')}
          body={t('scanner.permissionBody')}
        />
        {accessStatus === 'blocked' && (
          <Notice tone="warning" icon={CameraSlash} title={t('scanner.permissionBlocked')} />
        )}
        <PrimaryButton label={t('scanner.allowCamera')} icon={Camera} onPress={requestAccess} />
      </CameraFallback>
    );
  }

  if (hasMountError) {
    return (
      <CameraFallback isOffline={isOffline} onEnterManually={openManualEntry}>
        <StatusMessage
          icon={CameraSlash}
          tone="error"
          title={t('scanner.cameraFailedTitle')}
          body={t('scanner.cameraFailedBody')}
        />
        <PrimaryButton
          label={t('common.retry')}
          icon={Repeat}
          onPress={() => setHasMountError(false)}
        />
      </CameraFallback>
    );
  }

  return (
    <View style={styles.screen}>
      {isFocused && accessStatus === 'granted' && (
        <CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onMountError={() => setHasMountError(true)}
        />
      )}
      {accessStatus === 'granted' && (
        <ThemeProvider mode="dark">
          <CameraOverlay
            isOffline={isOffline}
            isLoading={isLoading}
            errorCode={errorCode}
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            onRetry={retryLookup}
            onEnterManually={openManualEntry}
          />
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraColors.background },
});
