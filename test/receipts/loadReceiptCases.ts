import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface ReceiptCase {
  title: string;
  text: string;
  company: string | null;
  expected: {
    amount: number | null;
    date: string | null;
    rotAmount: number | null;
    otherReductionAmount: number | null;
  };
}

function parseKronor(text: string | null): number | null {
  return text === null ? null : Math.round(Number(text) * 100);
}

/**
 * Loads a file of test/fixtures/receipts. Each document follows a line
 * `=== title | amount | date | company | ROT | other reduction`, in kronor, with `-` for empty.
 */
export function loadReceiptCases(fileName: string): ReceiptCase[] {
  const content = readFileSync(join(__dirname, '../fixtures/receipts', fileName), 'utf8');
  const [, ...documents] = content.split(/^=== /m);
  return documents.map((document) => {
    const [header = '', ...lines] = document.split('\n');
    const fields = header.split(' | ').map((field) => (field === '-' ? null : field));
    const [title, amount = null, date = null, company = null, rot = '0', other = '0'] = fields;
    return {
      title: title ?? '',
      text: lines.join('\n'),
      company,
      expected: {
        amount: parseKronor(amount),
        date,
        rotAmount: parseKronor(rot),
        otherReductionAmount: parseKronor(other),
      },
    };
  });
}
