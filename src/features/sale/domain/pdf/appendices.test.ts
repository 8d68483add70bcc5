import type { Attachment } from '@/ledger/records';
import { estimateSale } from '@test/sale/saleFactories';

import { listAppendices, MAX_VOLUME_BYTES, planVolumes } from './appendices';

function buildAttachment(id: string, overrides: Partial<Attachment>): Attachment {
  const file = { kind: 'photo', sha256: id, byteCount: 1, originalName: '' } as const;
  return { id, purpose: 'entry', entryId: null, sortIndex: 0, createdAt: 0, ...file, ...overrides };
}

describe('the appendices', () => {
  it('are numbered oldest first, followed by the costs, and skip what is not deducted', () => {
    const estimate = estimateSale([
      { id: 'new' },
      { id: 'old', date: '2015-01-01' },
      { id: 'private', deductionClass: 'none' },
      { id: 'withoutReceipt', date: '2012-01-01' },
    ]);
    const attachments = [
      buildAttachment('deed', { purpose: 'purchaseCosts' }),
      ...['new', 'old', 'private'].map((entryId) => buildAttachment(entryId, { entryId })),
    ];

    expect(listAppendices(estimate, attachments)).toMatchObject([
      { number: 1, key: 'old' },
      { number: 2, key: 'new' },
      { number: 3, key: 'purchaseCosts' },
    ]);
  });

  it("hold a refund's receipt after its purchase's", () => {
    const estimate = estimateSale([{ id: 'a' }, { id: 'b', amount: -100, refundOfEntryId: 'a' }]);
    const attachments = ['b', 'a'].map((entryId) => buildAttachment(entryId, { entryId }));

    expect(listAppendices(estimate, attachments)).toMatchObject([
      { attachments: [{ id: 'a' }, { id: 'b' }] },
    ]);
  });
});

describe('the volumes', () => {
  const attachments = ['a', 'b', 'c'].map((id) =>
    buildAttachment(id, { byteCount: MAX_VOLUME_BYTES / 2 }),
  );
  const appendices = [{ number: 1, key: 'entry', title: '', details: '', attachments }];

  it('each stay within the size limit', () => {
    expect(planVolumes(appendices, () => true).map((files) => files.length)).toEqual([2, 1]);
  });

  it('reserve no space for missing files', () => {
    expect(planVolumes(appendices, () => false)).toHaveLength(1);
  });
});
