import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { convertNativePage } from './convertNativePage';
import { convertToJpeg } from './convertToJpeg';
import { createShareInbox } from './createShareInbox';
import { NativeCameraPreview } from './NativeCameraPreview';
import { throwWriteError } from './throwWriteError';
import { TextRecognition } from '../../../modules/text-recognition';
import type { CaptureServices, Pickers, TextRecognizer } from '../services/captureServices';

/** Where Swedish is not supported, German is the closest language that has ä and ö. */
const RECOGNITION_LANGUAGES = ['sv-SE', 'de-DE', 'en-US'];
/** About 260 dots per inch on A4. */
const PDF_PAGE_LONG_SIDE_PIXELS = 3000;
const PDF_THUMBNAIL_LONG_SIDE_PIXELS = 300;

const textRecognizer: TextRecognizer = {
  async recognizeImage(uri) {
    const page = await TextRecognition.recognizeImage(uri, RECOGNITION_LANGUAGES);
    return page ? convertNativePage(page) : null;
  },
  inspectPdf: async (uri) => (await TextRecognition.inspectPdf(uri)) ?? null,
  readPdfTextLayer: (uri, pageIndex) =>
    TextRecognition.readPdfTextLayer(uri, pageIndex).then(convertNativePage),
  recognizePdfPage: (uri, pageIndex) =>
    TextRecognition.recognizePdfPage(
      uri,
      pageIndex,
      PDF_PAGE_LONG_SIDE_PIXELS,
      RECOGNITION_LANGUAGES,
    ).then(convertNativePage),
};

const pickers: Pickers = {
  // The system picker runs outside the app, so it needs no photo library permission.
  async pickImages({ allowsMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: true,
      // These two copy each file undecoded, so that a damaged image does not fail the selection.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }).catch(throwWriteError);
    return (assets ?? []).map(({ uri, fileName }) => ({
      uri,
      name: fileName ?? Paths.basename(uri),
    }));
  },
  async pickFiles({ mimeTypes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple }).catch(
      throwWriteError,
    );
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};

function renderPdfThumbnail(uri: string): Promise<string | null> {
  return TextRecognition.renderPdfPage(uri, 0, PDF_THUMBNAIL_LONG_SIDE_PIXELS).then(
    (base64) => `data:image/jpeg;base64,${base64}`,
    () => null,
  );
}

export function createCaptureServices(): CaptureServices {
  return {
    textRecognizer,
    pickers,
    camera: {
      requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
      openSettings,
      Preview: NativeCameraPreview,
    },
    shareInbox: createShareInbox(),
    convertToJpeg,
    renderPdfThumbnail,
  };
}
