import { createTestDevice } from '@test/createTestDevice';
import { openTab, renderApp } from '@test/renderApp';

const mockLoadedLibraries: string[] = [];
jest.mock('xlsx', () => mockLoadedLibraries.push('xlsx'));
jest.mock('jszip', () => mockLoadedLibraries.push('jszip'));
jest.mock('@cantoo/pdf-lib', () => mockLoadedLibraries.push('@cantoo/pdf-lib'));

test('the spreadsheet, zip and PDF libraries are not evaluated at start-up', async () => {
  await renderApp(await createTestDevice());
  await openTab('More');

  expect(mockLoadedLibraries).toEqual([]);
});
