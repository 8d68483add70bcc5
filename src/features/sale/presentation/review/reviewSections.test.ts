import { setLanguage } from '@/infrastructure/localization/translate';
import { estimateSale } from '@test/sale/saleFactories';

import { listReviewSections } from './reviewSections';
import { listReviewQuestions } from '../../domain/reviewQuestions';

it('groups by project, else by room or building part, with the rest last', () => {
  setLanguage('en');
  const estimate = estimateSale([
    {},
    { projectName: 'Nytt kök', roomName: 'Kök' },
    { roomName: 'Hall', partId: 'electrics' },
    { partId: 'roof' },
  ]);

  const [, ...sections] = listReviewSections(listReviewQuestions(estimate));

  expect(sections.map(({ title }) => title)).toEqual(['Nytt kök', 'Hall', 'Roof', 'No project']);
});
