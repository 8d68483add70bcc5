import { type ReactElement, useEffect, useImperativeHandle, useState } from 'react';

import type { Camera, CameraPreviewProps } from '@/infrastructure/services/captureServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';
import { getLocalDate } from '@/lib/calendarDate';

import { listCameraReceipts } from './cameraReceipts';
import { drawReceipt } from './drawReceipt';

/** A camera that sees the next drawn receipt after each photo. `state` is the `camera` parameter. */
export function createDrawnCamera({ files, getTime }: CoreServices, state: string | null): Camera {
  const receipts = listCameraReceipts(getLocalDate(getTime()));
  let photoCount = 0;
  let isPermitted = state !== 'denied';

  async function drawScene(): Promise<string> {
    const bytes = await drawReceipt(receipts[photoCount % receipts.length] ?? '');
    return files.writeTemporaryFile('photo.jpg', bytes);
  }

  function Preview({ ref, isTorchOn, onReady, onFailure }: CameraPreviewProps): ReactElement {
    const [sceneUri, setSceneUri] = useState<string>();

    async function takePhoto(): Promise<string> {
      const uri = await drawScene();
      photoCount += 1;
      setSceneUri(await drawScene());
      return uri;
    }

    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => void drawScene().then(setSceneUri), []);

    const filter = isTorchOn ? 'brightness(1.15)' : 'brightness(0.95)';
    return (
      <img
        alt=""
        src={sceneUri}
        onLoad={state === 'failing' ? onFailure : onReady}
        style={{ width: '100%', height: '100%', objectFit: 'cover', filter }}
      />
    );
  }

  return {
    requestPermission: async () => isPermitted,
    // The user allows the camera and returns, which the browser reports as a visibility change.
    async openSettings() {
      isPermitted = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },
    Preview,
  };
}
