import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';

function createPermission(status: PermissionStatus, canAskAgain: boolean): PermissionResponse {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 'never' };
}

export const PERMISSIONS = {
  granted: createPermission(PermissionStatus.GRANTED, true),
  undetermined: createPermission(PermissionStatus.UNDETERMINED, true),
  blocked: createPermission(PermissionStatus.DENIED, false),
};

export const fakeCamera = {
  /** The props of the last CameraView. They outlive it, as a queued native callback can. */
  props: {} as CameraViewProps,
  getPermission: jest.fn<Promise<PermissionResponse>, []>(),
  requestPermission: jest.fn<Promise<PermissionResponse>, []>(),
  pausePreview: jest.fn().mockResolvedValue(undefined),
  resumePreview: jest.fn().mockResolvedValue(undefined),
};

class CameraView extends Component<CameraViewProps> {
  pausePreview = fakeCamera.pausePreview;
  resumePreview = fakeCamera.resumePreview;

  override render() {
    fakeCamera.props = this.props;
    return <View testID="camera" />;
  }
}

export const cameraModule = {
  CameraView,
  useCameraPermissions: createPermissionHook({
    getMethod: fakeCamera.getPermission,
    requestMethod: fakeCamera.requestPermission,
  }),
};
