import { screen } from '@testing-library/react-native';

import { enterText, pickDate, pressButton, selectOption } from '@test/renderApp';
import { createSaleDevice, openSale } from '@test/sale/openSale';

test('a year with 4 000 kr is not counted until 1 500 kr is added', async () => {
  await openSale(await createSaleDevice({ entries: [{ date: '2025-05-01', amount: 4_000_00 }] }));
  expect(screen.getByLabelText('Total: Improvements 0 kr, Repairs 0 kr')).toBeVisible();
  await pressButton('2025: 4 000 kr, under 5 000 kr');
  expect(screen.getByText('1 000 kr short of 5 000 kr')).toBeVisible();

  await pressButton('Add an entry');
  await enterText('Amount incl. VAT, before ROT', '1500');
  await pickDate(/^Receipt date/, '2025-08-01');
  await pressButton(/^Deduction/);
  await selectOption(/^Basic improvement/);
  await pressButton('Save');

  expect(screen.getAllByText('5 500 kr')[0]).toBeVisible();
  expect(screen.queryByText(/short of/)).toBeNull();
});
