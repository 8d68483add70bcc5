import { File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';

import { createShareInbox } from './createShareInbox';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn() },
}));

const SHARE_LINK = 'stomme://dataUrl=stommeShareKey?nonce=1#file';
const shareIntentModule = jest.mocked(ShareIntentModule!);
const shareInbox = createShareInbox();

function fillContainer(...fileNames: string[]) {
  const files = fileNames.map((name) => new File(`file:///group/${name}`));
  Object.defineProperty(Paths, 'appleSharedContainers', {
    configurable: true,
    value: { 'group.se.stomme.app': { list: () => files } },
  });
  return files;
}

function sendReport(file: File, fileName: string) {
  const files = [{ path: file.uri, fileName, mimeType: 'application/pdf' }];
  const handleChange = shareIntentModule.addListener.mock.lastCall![1] as (event: object) => void;
  handleChange({ value: JSON.stringify({ files }) });
}

beforeEach(() => jest.clearAllMocks());

test('lists a slow file that the extension left out of its report', () => {
  const [, reportedFile] = fillContainer(
    '0B54E3F2-1C0A-4E0B-9D7B-111111111111.pdf',
    '0B54E3F2-1C0A-4E0B-9D7B-222222222222.pdf',
  );
  const unsubscribe = shareInbox.subscribe(jest.fn());

  sendReport(reportedFile!, 'faktura.pdf');
  unsubscribe();

  expect(shareInbox.listFiles().map(({ name }) => name)).toEqual([
    'faktura.pdf',
    'Shared file.pdf',
  ]);
});

test('lists numbered pages in numeric order', () => {
  const [firstFile, secondFile] = fillContainer(
    '0B54E3F2-1C0A-4E0B-9D7B-333333333333.pdf',
    '0B54E3F2-1C0A-4E0B-9D7B-444444444444.pdf',
  );
  const unsubscribe = shareInbox.subscribe(jest.fn());

  sendReport(firstFile!, 'Sida 10.pdf');
  sendReport(secondFile!, 'Sida 2.pdf');
  unsubscribe();

  expect(shareInbox.listFiles().map(({ name }) => name)).toEqual(['Sida 2.pdf', 'Sida 10.pdf']);
});

test('a launch removes the second copy of a shared screenshot and keeps the first', () => {
  const deleteSpies = fillContainer(
    '0B54E3F2-1C0A-4E0B-9D7B-555555555555.png',
    'screenshot_0B54E3F2-1C0A-4E0B-9D7B-666666666666.png',
  ).map((file) => jest.spyOn(file, 'delete').mockImplementation());

  createShareInbox();

  expect(deleteSpies.map((spy) => spy.mock.calls.length)).toEqual([0, 1]);
});

test('ignores the files that iOS keeps in the container', () => {
  fillContainer('.com.apple.mobile_container_manager.metadata.plist');

  expect(shareInbox.listFiles()).toEqual([]);
});

test('asks for the report when a share started the app', () => {
  jest.mocked(getLinkingURL).mockReturnValue(SHARE_LINK);

  shareInbox.subscribe(jest.fn())();

  expect(shareIntentModule.getShareIntent).toHaveBeenCalledWith(SHARE_LINK);
});

test('does not pass other links to the native module, which crashes on them', () => {
  jest.mocked(getLinkingURL).mockReturnValue('stomme://join/abc');

  shareInbox.subscribe(jest.fn())();

  expect(shareIntentModule.getShareIntent).not.toHaveBeenCalled();
});
