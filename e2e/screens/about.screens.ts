import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

test('help', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.help'));
  await captureScreen(page, 'help');
});

test('about and licences', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.about'));
  await captureScreen(page, 'about');
  await pressButton(page, t('about.licences'));
  await captureScreen(page, 'licences');
});
