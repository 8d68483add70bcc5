import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

test('help', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.help'));
  await page.getByText(t('about.help.introduction')).waitFor();
  await captureScreen(page, 'help');
});

test('about and licences', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.about'));
  await page.getByText(t('about.tagline')).waitFor();
  await captureScreen(page, 'about');
  await pressButton(page, t('about.licences'));
  await page.getByText(t('about.licencesIntroduction')).waitFor();
  await captureScreen(page, 'licences');
  await pressButton(page, '@cantoo/pdf-lib');
  await page.getByText('Permission is hereby granted').waitFor();
  await captureScreen(page, 'licence-notice');
});
