import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/infrastructure/services/useServices';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks for the camera, and checks again each time the user returns, as from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    async function updatePermission(): Promise<void> {
      setPermission((await camera.requestPermission()) ? 'granted' : 'denied');
    }
    void updatePermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void updatePermission();
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
}
