import { impactAsync } from 'expo-haptics';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TaskProgress } from '@/components/TaskProgress';
import { t } from '@/infrastructure/localization/translate';
import type { CameraHandle } from '@/infrastructure/services/captureServices';
import { useServices } from '@/infrastructure/services/useServices';
import { spacing } from '@/infrastructure/theme/metrics';

import { SavedPhotos } from './SavedPhotos';
import { ShutterRow } from './ShutterRow';
import type { CaptureSession } from './useCaptureSession';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  session: CaptureSession;
  /** False while the permission question is open. */
  isPermitted: boolean;
  onFailure: () => void;
}

export function CameraStep({ session, isPermitted, onFailure }: CameraStepProps): ReactElement {
  const { Preview } = useServices().camera;
  const { bottom } = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasPhotos = session.attachments.length > 0;
  const hint = session.mode === 'long' && hasPhotos ? 'continuation' : session.mode;

  function takePhoto(): void {
    if (camera.current === null) return;
    void impactAsync();
    session.takePhoto(camera.current);
  }

  function renderLastButton(): ReactElement | null {
    if (hasPhotos) return <Button label={t('common.done')} onPress={session.finish} />;
    if (session.enterManually === null) return null;
    return (
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('capture.manual')}
        onPress={session.enterManually}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(bottom, spacing.gap) }]}>
      <Viewfinder
        hint={t(`capture.hint.${hint}`)}
        overlay={session.saving && <TaskProgress title={t('capture.saving')} {...session.saving} />}
        torchButton={
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'warningBar' : 'onSummary'}
            label={t(isTorchOn ? 'capture.torchOff' : 'capture.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        }
      >
        {isPermitted && (
          <Preview
            ref={camera}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onFailure={onFailure}
          />
        )}
      </Viewfinder>
      {hasPhotos ? (
        <SavedPhotos session={session} />
      ) : (
        <SegmentedControl
          accessibilityLabel={t('capture.mode.label')}
          options={session.modes.map((value) => ({ value, label: t(`capture.mode.${value}`) }))}
          value={session.mode}
          onChange={session.setMode}
        />
      )}
      <ShutterRow
        canTakePhoto={isReady && !session.isBusy}
        onTakePhoto={takePhoto}
        onPick={session.pickFiles}
      />
      {renderLastButton()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.margin },
});
