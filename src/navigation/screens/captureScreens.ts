import { AttachmentViewerScreen } from '@/features/attachments/presentation/viewer/AttachmentViewerScreen';
import { CaptureScreen } from '@/features/capture/presentation/camera/CaptureScreen';
import { SharedFilesScreen } from '@/features/capture/presentation/shared/SharedFilesScreen';

import { createFormOptions } from '../screenOptions';

export const captureScreens = {
  Capture: { screen: CaptureScreen, options: createFormOptions('capture.title') },
  SharedFiles: { screen: SharedFilesScreen, options: createFormOptions('capture.shared.title') },
  AttachmentViewer: {
    screen: AttachmentViewerScreen,
    options: createFormOptions('attachments.viewer.photo'),
  },
};
