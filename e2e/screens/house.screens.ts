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
  await pressButton(page, new RegExp(`^${t('common.partKind.drainage')}`));
  await captureScreen(page, 'building-part-due');
  await goBack(page);
  await pressButton(page, new RegExp(`^${t('common.partKind.electrics')}`));
  await captureScreen(page, 'building-part-no-year');
  await goBack(page);
  await openTab(page, t('navigation.Plans'));
  await captureScreen(page, 'plans');
  await pressButton(page, t('projects.plans.add'));
  await captureScreen(page, 'project-form');
  await page.getByLabel(t('projects.year'), { exact: true }).fill('28');
  await pressButton(page, t('common.save'));
  await page.getByText(t('common.validation.year')).waitFor();
  await captureScreen(page, 'project-form-errors');
  await goBack(page);
  await captureScreen(page, 'discard-question');
});

test('rooms, companies, projects and payers', async ({ page }) => {
  await openPreview(page);
  await openTab(page, t('navigation.More'));
  const details = [
    { list: 'rooms', row: /^Vardagsrum/, formButton: /^NCS S 3010/ },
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
  await pressButton(page, /^2024$/);
  await captureScreen(page, 'payers-year');
  await goBack(page);
  await pressButton(page, t('more.companies'));
  await pressButton(page, /^IKEA/);
  await captureScreen(page, 'companies-detail-no-phone');
  await pressButton(page, t('companies.merge.action'));
  await captureScreen(page, 'companies-merge');
});

const DETAIL_ROWS_BY_SCENARIO = {
  long: { rooms: /^Stora salongen/, companies: /^Mellansvenska/, projects: /^Totalrenovering/ },
  readOnly: { rooms: /^Vardagsrum/, companies: /^Ekdala Bygg/, projects: /^Badrumsrenovering/ },
};

for (const [scenario, rows] of Object.entries(DETAIL_ROWS_BY_SCENARIO)) {
  test(`detail pages in the ${scenario} scenario`, async ({ page }) => {
    await openPreview(page, `scenario=${scenario}`);
    await openTab(page, t('navigation.More'));
    for (const list of ['rooms', 'companies', 'projects'] as const) {
      await pressButton(page, t(`more.${list}`));
      await pressButton(page, rows[list]);
      await captureScreen(page, `${list}-detail-${scenario === 'long' ? 'long' : 'read-only'}`);
      await goBack(page);
      await goBack(page);
    }
  });
}

test('building parts without years', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openTab(page, t('navigation.House'));
  await captureScreen(page, 'house-empty');
});

for (const scenario of ['empty', 'long']) {
  test(`pages with ${scenario} content`, async ({ page }) => {
    await openPreview(page, `scenario=${scenario}`);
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
