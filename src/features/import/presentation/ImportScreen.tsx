import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { IncomingFile } from '@/infrastructure/services/captureServices';

import type { ImportResult } from '../data/commitImport';
import type { ImportDraft } from '../domain/draft';
import { PickStep } from './pick/PickStep';
import { PreviewStep } from './preview/PreviewStep';
import { ResultStep } from './result/ResultStep';

type ImportScreenProps = StaticScreenProps<{ file?: IncomingFile } | undefined>;

/** Pick a file, check the preview, see the result. A shared-in `file` skips the picking. */
export function ImportScreen({ route }: ImportScreenProps): ReactElement {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  if (result) return <ResultStep result={result} />;
  if (draft) return <PreviewStep initialDraft={draft} onImported={setResult} />;
  return <PickStep sharedFile={route.params?.file} onRead={setDraft} />;
}
