import { AttachmentViewerScreen } from '@/features/attachments/presentation/viewer/AttachmentViewerScreen';
import { CaptureScreen } from '@/features/capture/presentation/camera/CaptureScreen';

import { createFormOptions } from '../screenOptions';

export const captureScreens = {
  Capture: { screen: CaptureScreen, options: createFormOptions('capture.title') },
  AttachmentViewer: {
    screen: AttachmentViewerScreen,
    options: createFormOptions('attachments.viewer.photo'),
  },
};
