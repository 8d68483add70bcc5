import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useContentPadding } from '@/components/Screen';
import { Viewfinder } from '@/features/capture/presentation/camera/Viewfinder';
import { t } from '@/infrastructure/localization/translate';
import type { CameraHandle } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import { spacing } from '@/infrastructure/theme/metrics';

import type { FileSource } from './useFileReading';

interface ScreenCameraProps {
  onTakePhoto: (takePhoto: FileSource) => void;
  onCancel: () => void;
  onFailure: () => void;
}

/** Photographs a spreadsheet on another screen. It has no torch, which would only add glare. */
export function ScreenCamera({
  onTakePhoto,
  onCancel,
  onFailure,
}: ScreenCameraProps): ReactElement {
  const { Preview } = useServices().camera;
  const contentPadding = useContentPadding();
  const camera = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  const takePhoto: FileSource = async () => {
    const uri = await camera.current?.takePhoto();
    return uri ? [{ uri, name: t('import.camera.fileName') }] : [];
  };

  return (
    <View style={[styles.screen, contentPadding]}>
      <Viewfinder hint={t('import.camera.hint')}>
        <Preview
          ref={camera}
          isTorchOn={false}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
      </Viewfinder>
      <Button
        icon="camera"
        label={t('import.camera.takePhoto')}
        isDisabled={!isReady}
        onPress={() => onTakePhoto(takePhoto)}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.gap },
});
