import { t } from '@/infrastructure/localization/translate';

import { goBack, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

const LIST_PAGES = ['rooms', 'companies', 'projects', 'payers'] as const;

test('building parts and plans', async ({ page }) => {
  await openPreview(page);
  await openTab(page, t('navigation.House'));
  await captureScreen(page, 'house');
  await pressButton(page, new RegExp(`^${t('common.partKind.roof')}`));
  await captureScreen(page, 'building-part');
  await pressButton(page, t('common.edit'));
  await captureScreen(page, 'building-part-form');
  await goBack(page);
  await goBack(page);
  await openTab(page, t('navigation.Plans'));
  await captureScreen(page, 'plans');
  await pressButton(page, t('projects.plans.add'));
  await captureScreen(page, 'project-form');
});

test('rooms, companies, projects and payers', async ({ page }) => {
  await openPreview(page);
  await openTab(page, t('navigation.More'));
  const details = [
    { list: 'rooms', row: /^Vardagsrum/, formButton: /^NCS S 1502/ },
    { list: 'companies', row: /^Ekdala Bygg/, formButton: t('common.edit') },
    { list: 'projects', row: /^Inreda källaren/, formButton: t('common.edit') },
  ] as const;
  for (const { list, row, formButton } of details) {
    await pressButton(page, t(`more.${list}`));
    await captureScreen(page, list);
    await pressButton(page, row);
    await captureScreen(page, `${list}-detail`);
    await pressButton(page, formButton);
    await captureScreen(page, `${list}-edit`);
    for (let depth = 0; depth < 3; depth += 1) await goBack(page);
  }
  await pressButton(page, t('more.payers'));
  await captureScreen(page, 'payers');
});

for (const scenario of ['empty', 'long']) {
  test(`pages with ${scenario} content`, async ({ page }) => {
    await openPreview(page, `scenario=${scenario}`);
    await openTab(page, t('navigation.House'));
    await captureScreen(page, `house-${scenario}`);
    await openTab(page, t('navigation.Plans'));
    await captureScreen(page, `plans-${scenario}`);
    await openTab(page, t('navigation.More'));
    for (const list of LIST_PAGES) {
      await pressButton(page, t(`more.${list}`));
      await captureScreen(page, `${list}-${scenario}`);
      await goBack(page);
    }
  });
}
