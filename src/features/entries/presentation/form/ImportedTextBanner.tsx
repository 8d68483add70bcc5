import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';

/** Shows the cells that an import could not parse, so that the user can type them in. */
export function ImportedTextBanner({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return <Banner tone="info" icon="table" title={t('entryForm.importedText')} message={text} />;
}
