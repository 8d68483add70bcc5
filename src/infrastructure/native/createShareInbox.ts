import { File, Paths } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState } from 'react-native';

import { t } from '../localization/translate';
import type { IncomingFile, ShareInbox } from '../services/captureServices';

/** The share extension copies each file to the app group's container as `<UUID>.<extension>`. */
const SHARED_FILE_NAME = /^[0-9A-F-]{36}\./;
/** For an image that is shared as data, as screenshots are, it leaves a second copy behind. */
const LEFTOVER_FILE_NAME = /^screenshot_[0-9A-F-]{36}\.png$/;
/** The link with which the extension opens the app after a share of files or images. */
const SHARE_LINK = /:\/\/dataUrl=.*#(file|media)$/;
const LATE_FILE_DELAY_MS = 2000;

const originalNames = new Map<string, string>();

function listContainerFiles(namePattern: RegExp): File[] {
  return Object.values(Paths.appleSharedContainers)
    .flatMap((container) => container.list())
    .filter((item): item is File => item instanceof File && namePattern.test(item.name));
}

/**
 * Lists the container instead of using the extension's report, which is sent when the last-indexed
 * file is ready and omits slower ones. The report supplies only the original names.
 */
function listFiles(): IncomingFile[] {
  return listContainerFiles(SHARED_FILE_NAME)
    .map((file) => ({
      uri: file.uri,
      name: originalNames.get(file.name) ?? t('capture.shared.unnamedFile') + file.extension,
    }))
    .sort((first, second) => first.name.localeCompare(second.name, 'sv', { numeric: true }));
}

function subscribe(listener: () => void): () => void {
  let lateFileTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyNowAndLater(): void {
    listener();
    clearTimeout(lateFileTimer);
    lateFileTimer = setTimeout(listener, LATE_FILE_DELAY_MS);
  }

  function requestReport(url: string | null): void {
    if (url !== null && SHARE_LINK.test(url)) ShareIntentModule?.getShareIntent(url);
  }

  const subscriptions = [
    ShareIntentModule?.addListener('onChange', ({ value }) => {
      for (const file of parseShareIntent(value, {}).files ?? []) {
        originalNames.set(Paths.basename(file.path), file.fileName);
      }
      notifyNowAndLater();
    }),
    addEventListener('url', ({ url }) => requestReport(url)),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') notifyNowAndLater();
    }),
  ];
  requestReport(getLinkingURL());

  return () => {
    clearTimeout(lateFileTimer);
    for (const subscription of subscriptions) subscription?.remove();
  };
}

/** Call it once per launch: it removes the copies that the extension left behind. */
export function createShareInbox(): ShareInbox {
  try {
    for (const file of listContainerFiles(LEFTOVER_FILE_NAME)) file.delete();
  } catch (error) {
    console.warn('Cannot remove leftover files from the app group container', error);
  }
  return { listFiles, subscribe };
}
