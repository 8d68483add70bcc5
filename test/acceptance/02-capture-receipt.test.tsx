import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { ROOF_INVOICE } from '@test/receipts/roofInvoice';
import { pressButton, renderApp } from '@test/renderApp';

test('a photographed receipt prefills the form, and its amount becomes the total', async () => {
  const device = await createTestDevice();
  device.services.queuePhoto(ROOF_INVOICE);
  await renderApp(device);

  await pressButton('Capture');
  await pressButton('Take photo');
  await screen.findByText('Read from the receipt');

  expect(screen.getByLabelText('Amount incl. VAT, before ROT')).toHaveDisplayValue('12 500');
  expect(screen.getByLabelText('ROT')).toHaveDisplayValue('3 000');
  expect(screen.getByRole('button', { name: 'Receipt date: 18 Nov 2026' })).toBeVisible();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Söders Tak AB');

  await pressButton('Save');

  expect(screen.root).toHaveTextContent(/Total spent on this home12\s500\skr/);
});
