import { useState } from 'react';

import { type Task, useTask } from '@/components/hooks/useTask';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useWorkMarker } from '@/features/interruptions/presentation/useWorkMarker';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { useServices, useToday } from '@/infrastructure/services/useServices';
import { TaskCancelledError, type TaskControl } from '@/lib/task';

import { describeImportError } from './describeImportError';
import { readImportFile } from '../../data/readImportFile';
import type { ImportDraft } from '../../domain/draft';

/** Resolves with no file when the user cancels. */
export type FileSource = () => Promise<IncomingFile[]>;

type ReadingState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; fileName: string; message: string };

/** Gets a file from a `FileSource` and reads it into a draft. */
export function useFileReading(onRead: (draft: ImportDraft) => void): {
  state: ReadingState;
  task: Task<[FileSource]>;
} {
  const services = useServices();
  const { owners } = useCurrentHome();
  const today = useToday();
  const [state, setState] = useState<ReadingState>({ status: 'idle' });
  useWorkMarker('import', state.status === 'reading');

  async function readFile(control: TaskControl, getFiles: FileSource): Promise<void> {
    const [file] = await getFiles();
    if (!file) return;
    const fileName = file.name;
    setState({ status: 'reading', fileName });
    await readImportFile(services, file, { today, owners }, control).then(onRead, (error) =>
      setState(
        error instanceof TaskCancelledError
          ? { status: 'idle' }
          : { status: 'failed', fileName, message: describeImportError(error) },
      ),
    );
    services.files.deleteTemporaryFile(file.uri);
  }

  return { state, task: useTask(readFile) };
}
