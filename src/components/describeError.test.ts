import { t } from '@/infrastructure/localization/translate';

import { describeError } from './describeError';

test.each([
  'Error code 13: database or disk is full',
  'The operation couldn’t be completed. No space left on device',
  'The file “a.pdf” couldn’t be saved because there isn’t enough space.',
  'You can’t save the file “a.pdf” because the volume “User” is out of space.',
  'Filen ”a.pdf” kunde inte sparas eftersom det inte finns tillräckligt med utrymme.',
])('"%s" is a full disk', (message) => {
  const error = new Error('Failed to run the query', { cause: new Error(message) });

  expect(describeError(error)).toBe(t('common.error.storageFull'));
});

test('a file that is named after a room is not a full disk', () => {
  const error = new Error('Filen ”Våtutrymme.pdf” kunde inte öppnas.');

  expect(describeError(error)).toBe(t('common.error.general'));
});
