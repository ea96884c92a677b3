import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';

import { useForegroundEffect } from '../../components/useForegroundEffect';

/** `blocked` means that the OS will not show the permission prompt again. */
type AccessStatus = 'unknown' | 'granted' | 'denied' | 'blocked';

type CameraAccess = { accessStatus: AccessStatus; requestAccess: () => Promise<void> };

function getAccessStatus(permission: PermissionResponse | null): AccessStatus {
  if (!permission) {
    return 'unknown';
  }
  if (permission.granted) {
    return 'granted';
  }
  return permission.canAskAgain ? 'denied' : 'blocked';
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, readPermission] = useCameraPermissions();
  const accessStatus = getAccessStatus(permission);

  // The hook reads only on mount, and the permission can change in the OS settings.
  useForegroundEffect(readPermission);

  async function requestAccess(): Promise<void> {
    // Request even when blocked: Android can report `canAskAgain: false` and still prompt.
    const newStatus = getAccessStatus(await requestPermission());
    if (accessStatus === 'blocked' && newStatus === 'blocked') {
      await Linking.openSettings();
    }
  }

  return { accessStatus, requestAccess };
}
