import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

test('overview, homes and menu', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'overview');
  await pressButton(page, t('homes.switchLabel', { name: 'Björkvägen 12' }));
  await captureScreen(page, 'home-switcher');
  await pressButton(page, t('homes.editHome', { name: 'Björkvägen 12' }));
  await captureScreen(page, 'home-form');
  await pressButton(page, t('homes.form.removeOwner', { number: 2 }));
  await captureScreen(page, 'home-remove-owner');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('homes.delete.action'));
  await captureScreen(page, 'home-delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await pressButton(page, t('common.close'));
  await openTab(page, t('navigation.More'));
  await captureScreen(page, 'more');
});

test('fresh install', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await captureScreen(page, 'overview-empty');
  await pressButton(page, t('homes.switchLabel', { name: t('common.placeholderHome.name') }));
  await pressButton(page, t('homes.addHome'));
  await page.getByLabel(t('homes.form.ownerShareLabel', { number: 1 })).fill('60');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'home-form-errors');
});

test('long content', async ({ page }) => {
  await openPreview(page, 'scenario=long');
  await captureScreen(page, 'overview-long');
});

test('1,500 entries', async ({ page }) => {
  await openPreview(page, 'scenario=large');
  await page.getByRole('radio', { name: t('overview.perProject') }).click();
  await captureScreen(page, 'overview-large-per-project');
});

test('read-only home', async ({ page }) => {
  await openPreview(page, 'scenario=readOnly');
  await captureScreen(page, 'overview-read-only');
  await openTab(page, t('navigation.Plans'));
  await captureScreen(page, 'plans-read-only');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.homeAndOwners'));
  await captureScreen(page, 'home-form-read-only');
});

test('database failure', async ({ page }) => {
  await openPreview(page, 'scenario=failedDatabase');
  await captureScreen(page, 'startup-failed');
});
