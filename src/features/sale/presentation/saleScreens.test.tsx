import { act, screen } from '@testing-library/react-native';

import { updateHomeState } from '@/ledger/homeState';
import { NO_TAX_OVERRIDES } from '@/ledger/recordDefaults';
import { ANNA, ERIK } from '@test/factories';
import { enterText, pressButton } from '@test/renderApp';
import { createSaleDevice, openSale } from '@test/sale/openSale';

import { getSaleScenario, updateSaleScenario } from '../data/saleScenario';

const REPAIR = { deductionClass: 'repair' } as const;
const ASSESSED = { ...REPAIR, conditionAtPurchase: 1, conditionAtSale: 4 };

describe('Sale', () => {
  it('preselects no year', async () => {
    await openSale(await createSaleDevice({ saleScenario: { year: null } }));

    expect(screen.getByText('Choose a year')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^20/, selected: true })).toBeNull();
  });

  it('reads as a bound while a repair is unassessed', async () => {
    await openSale(await createSaleDevice({ entries: [REPAIR] }));

    expect(screen.getByText('Your receipts lower the tax by up to')).toBeVisible();
    expect(screen.getByText('217 800–220 000 kr')).toBeVisible();
  });

  it('stops asking about lagfart once it is answered', async () => {
    await openSale(await createSaleDevice());

    await pressButton('No costs');

    expect(screen.queryByText(/lagfart/)).toBeNull();
  });

  it('lets a read-only home try a year without saving it', async () => {
    const device = await createSaleDevice({ entries: [{ ...ASSESSED, date: '2022-05-01' }] });
    updateHomeState(device.ledger, device.homeId, { isReadOnly: true });
    await openSale(device);

    await pressButton('2028');

    expect(screen.getByLabelText('2022: No deduction')).toBeVisible();
    expect(getSaleScenario(device.ledger.database, device.homeId).year).toBe(2027);
  });

  it("shows each owner's tax, with their own deferral", async () => {
    const owners = [{ ...ANNA, deferredGain: 100_000_00 }, ERIK];
    await openSale(await createSaleDevice({ home: { owners } }));

    await pressButton(/^Gain and tax/);

    expect(screen.getByText('132 000 kr')).toBeVisible();
    expect(screen.getByText('110 000 kr')).toBeVisible();
  });

  it("lists a year's incomplete entries before its deductions", async () => {
    await openSale(await createSaleDevice({ entries: [{}, { deductionClass: 'unset' }] }));

    await pressButton(/^2026:/);

    expect(screen.getAllByText(/^(To complete|Deducted)$/)[0]).toHaveTextContent('To complete');
  });

  it('leads from a later year to the repairs that drop out', async () => {
    const entries = [{ ...ASSESSED, date: '2022-05-01', description: 'Tätskikt' }];
    await openSale(await createSaleDevice({ entries }));
    await pressButton(/^Compare sale years/);
    expect(screen.getByText('Deductions fall by 6 000 kr Tax rises by 1 320 kr')).toBeVisible();

    await pressButton(/1 entry drops out/);

    expect(screen.getByText('Tätskikt')).toBeVisible();
  });
});

describe('the prices and costs', () => {
  it("update the estimate, with a flat's own fields", async () => {
    await openSale(await createSaleDevice({ home: { type: 'flat' } }));
    await pressButton(/^Sale price/);

    await enterText('Sale price', '2 500 000');
    await enterText('Capital contribution', '25000');
    await pressButton('Save');

    expect(screen.getByText('475 000 kr')).toBeVisible();
  });

  it('are not saved while an amount is invalid', async () => {
    await openSale(await createSaleDevice());
    await pressButton(/^Sale price/);

    await enterText('Sale price', '2.500.000');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
  });

  it('keep a value that was synced while the form was open', async () => {
    const device = await createSaleDevice();
    await openSale(device);
    await pressButton(/^Sale price/);
    act(() => updateSaleScenario(device.ledger, device.homeId, { sellingCosts: 90_000_00 }));

    await enterText('Sale price', '2500000');
    await pressButton('Save');

    expect(getSaleScenario(device.ledger.database, device.homeId)).toMatchObject({
      price: 2_500_000_00,
      sellingCosts: 90_000_00,
    });
  });
});

describe('the tax rules', () => {
  it('change the estimate', async () => {
    await openSale(await createSaleDevice());
    await pressButton(/^Tax rules/);

    await enterText('Tax rate', '15');
    await pressButton('Save');

    expect(screen.getByText('110 000 kr')).toBeVisible();
  });

  it('can be reset', async () => {
    const taxOverrides = { ...NO_TAX_OVERRIDES, taxRatePct: 15 };
    const device = await createSaleDevice({ saleScenario: { taxOverrides } });
    await openSale(device);
    await pressButton(/^Tax rules/);

    await pressButton('Reset to the defaults');
    await pressButton('Save');

    expect(getSaleScenario(device.ledger.database, device.homeId).taxOverrides).toEqual(
      NO_TAX_OVERRIDES,
    );
  });
});
