import type { ComponentType } from 'react';

import type { Database } from '@/ledger/database';
import type { CalendarDate } from '@/lib/calendarDate';

import type { Language } from '../localization/translate';

export interface FileStore {
  /** Returns null when the file is not on this device. */
  findAttachmentUri: (localPath: string) => string | null;
  /** Atomic: an interrupted write leaves no file under `localPath`. */
  writeAttachment: (localPath: string, bytes: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteAttachment: (localPath: string) => void;
  /** Returns the URI of a new file, which lasts until the next launch at most. */
  writeTemporaryFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
  /** Does nothing when the file is missing. */
  deleteTemporaryFile: (uri: string) => void;
  readBytes: (uri: string) => Promise<Uint8Array>;
  getByteCount: (uri: string) => number;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DialogButton<Value> {
  label: string;
  value: Value;
  style?: 'cancel' | 'destructive';
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  buttons: DialogButton<Value>[];
}

export interface DatePickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export interface CoreServices {
  language: Language;
  openDatabase: () => Promise<Database>;
  files: FileStore;
  keyValueStorage: KeyValueStorage;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Returns a random lower-case UUID. */
  createId: () => string;
  /** Returns the digest as lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  /** Resolves with the value of the pressed button. */
  showDialog: <Value>(dialog: Dialog<Value>) => Promise<Value>;
  DatePicker: ComponentType<DatePickerProps>;
}
