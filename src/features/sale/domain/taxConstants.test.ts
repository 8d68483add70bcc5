import { NO_TAX_OVERRIDES } from '@/ledger/recordDefaults';
import { buildHome } from '@test/factories';

import { createTaxOverrides, getDefaultTaxConstants } from './taxConstants';

it('stores only the constants that differ from the defaults of the home', () => {
  const home = buildHome({ type: 'flat', isUnqualifiedAssociation: true });

  const overrides = createTaxOverrides(home, { ...getDefaultTaxConstants(home), taxRatePct: 25 });

  expect(overrides).toEqual({ ...NO_TAX_OVERRIDES, taxRatePct: 25 });
});
