import type { ReceiptReading } from '@/features/capture/domain/reading/receiptReading';

/** A certain reading of 12 500 kr with 3 000 kr ROT, from Söders Tak AB on 2026-11-18. */
export function buildReading(overrides: Partial<ReceiptReading> = {}): ReceiptReading {
  return {
    amount: 1_250_000,
    rotAmount: 300_000,
    otherReductionAmount: 0,
    date: '2026-11-18',
    company: 'Söders Tak AB',
    orgNumber: '556677-8899',
    phone: '08-123 456 78',
    uncertainFields: [],
    candidates: { amount: [], date: [], company: [], rotAmount: [] },
    text: 'Takomläggning',
    ...overrides,
  };
}
