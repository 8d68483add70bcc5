import { useEffect, useEffectEvent, useState } from 'react';

import { listAttachments } from '@/features/attachments/data/listAttachments';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useServices, useToday } from '@/infrastructure/services/useServices';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { BACKGROUND_TASK } from '@/lib/task';
import type { TextPage } from '@/lib/textBox';

import { listDocumentFiles, readReceipt } from '../data/readReceipt';
import type { ReceiptReading } from '../domain/reading/receiptReading';

export interface ReceiptReadingState {
  status: 'idle' | 'reading' | 'read' | 'failed';
  /** Null unless `status` is `read`. */
  reading: ReceiptReading | null;
  cancel: () => void;
}

type Outcome = Omit<ReceiptReadingState, 'cancel'> & { documentsKey: string };

/** Reads all of the entry's attachments as one receipt, and again whenever they change. */
export function useReceiptReading(entryId: string, isEnabled: boolean): ReceiptReadingState {
  const services = useServices();
  const { database } = useLedger();
  const homeId = useCurrentHome().id;
  const today = useToday();
  const attachments = useLedgerQuery(listAttachments, homeId, { purpose: 'entry', entryId });
  const [pageCache] = useState(() => new Map<string, TextPage[]>());
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const documents = listDocumentFiles(services.files, isEnabled ? attachments : []);
  const documentsKey = documents.map((document) => document.uri).join('\n');
  const currentOutcome = outcome?.documentsKey === documentsKey ? outcome : null;
  const isReading = documents.length > 0 && currentOutcome === null;

  const readDocuments = useEffectEvent(async (signal: AbortSignal): Promise<Outcome> => {
    const request = { homeId, today, documents, pageCache };
    const task = { ...BACKGROUND_TASK, signal };
    const reading = await readReceipt(database, services, request, task).catch(() => null);
    return { documentsKey, reading, status: reading ? 'read' : 'failed' };
  });

  useEffect(() => {
    if (!isReading) return;
    const controller = new AbortController();
    void readDocuments(controller.signal).then((newOutcome) => {
      if (!controller.signal.aborted) setOutcome(newOutcome);
    });
    return () => controller.abort();
  }, [isReading, documentsKey]);

  return {
    status: isReading ? 'reading' : (currentOutcome?.status ?? 'idle'),
    reading: currentOutcome?.reading ?? null,
    cancel: () => setOutcome({ documentsKey, reading: null, status: 'idle' }),
  };
}
