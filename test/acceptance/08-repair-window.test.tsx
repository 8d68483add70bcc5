import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/renderApp';
import { createSaleDevice, openSale } from '@test/sale/openSale';

test('a repair 8 years before the sale is excluded, and an improvement of that year is not', async () => {
  const device = await createSaleDevice({
    saleScenario: { year: null },
    entries: [
      { date: '2019-05-01', amount: 20_000_00, deductionClass: 'repair', description: 'Målning' },
      { date: '2019-06-01', amount: 30_000_00, description: 'Altan' },
    ],
  });
  await openSale(device);

  await pressButton('2027');

  expect(screen.getByLabelText('Total: Improvements 30 000 kr, Repairs 0 kr')).toBeVisible();
  await pressButton(/^2019:/);
  expect(screen.getByRole('button', { name: /Målning/ })).toHaveTextContent(
    /Too old: repairs count from 2022/,
  );
});
