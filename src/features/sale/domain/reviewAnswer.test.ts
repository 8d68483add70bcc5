import { buildEntry } from '@test/factories';

import { createAnswerPatch } from './reviewAnswer';

const ANSWER = { conditionAtPurchase: 1, conditionAtSale: 4 };

it('keeps a noted condition when the answer is for several entries', () => {
  const patch = createAnswerPatch(buildEntry({ conditionAtPurchase: 3 }), ANSWER, true);

  expect(patch).toEqual({ conditionAtPurchase: 3, conditionAtSale: 4 });
});

it('replaces a noted condition when the answer is for that entry alone', () => {
  expect(createAnswerPatch(buildEntry({ conditionAtPurchase: 3 }), ANSWER, false)).toEqual(ANSWER);
});

it("makes a like-for-like replacement cost the entry's own amount", () => {
  const patch = createAnswerPatch(buildEntry({ amount: 42_000_00 }), { isLikeForLike: true }, true);

  expect(patch).toEqual({ replacementCost: 42_000_00 });
});
