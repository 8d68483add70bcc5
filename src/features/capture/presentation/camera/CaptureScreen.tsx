import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import type { AttachmentTarget } from '@/features/attachments/domain/attachmentTarget';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

import { CameraStep } from './CameraStep';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';
import { useCaptureSession } from './useCaptureSession';

type Props = StaticScreenProps<{ target?: AttachmentTarget } | undefined>;

/** Without `target`, what is captured becomes new entries, whose forms then replace this screen. */
export function CaptureScreen({ route }: Props): ReactElement {
  const target = route.params?.target;
  const { camera } = useServices();
  const permission = useCameraPermission();
  const session = useCaptureSession(target);
  const [hasFailed, setHasFailed] = useState(false);

  useScreenHeader(t(target ? 'capture.titleWithTarget' : 'capture.title'), null);

  if (permission === 'denied') {
    return <CameraUnavailable cause="denied" session={session} onResolve={camera.openSettings} />;
  }
  if (hasFailed) {
    return (
      <CameraUnavailable cause="failed" session={session} onResolve={() => setHasFailed(false)} />
    );
  }
  return (
    <CameraStep
      session={session}
      isPermitted={permission === 'granted'}
      onFailure={() => setHasFailed(true)}
    />
  );
}
