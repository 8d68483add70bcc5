import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../services/captureServices';

export function NativeCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onFailure,
}: CameraPreviewProps): ReactElement {
  const cameraView = useRef<CameraView>(null);

  async function takePhoto(): Promise<string> {
    if (cameraView.current === null) throw new Error('The camera view is not mounted');
    const { uri } = await cameraView.current.takePictureAsync();
    // expo-camera resolves without a URI when it cannot write to the cache directory.
    if (!uri) throw new Error('The photo was not written: no space left in the cache directory');
    return uri;
  }

  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      ref={cameraView}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
