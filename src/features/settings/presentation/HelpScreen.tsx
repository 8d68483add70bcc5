import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

import { ExplanationRow } from './ExplanationRow';

const KINDS = [
  { key: 'improvement', icon: 'home-plus-outline' },
  { key: 'repair', icon: 'wrench-outline' },
  { key: 'none', icon: 'shopping-outline' },
] as const;

const RULES = [
  { key: 'threshold', icon: 'calendar-check-outline' },
  { key: 'rot', icon: 'percent-outline' },
  { key: 'replacement', icon: 'swap-horizontal' },
  { key: 'receipts', icon: 'receipt-text-outline' },
] as const;

export function HelpScreen(): ReactElement {
  return (
    <Screen>
      <Text>{t('about.help.introduction')}</Text>
      <Section title={t('about.help.kinds')}>
        <RowGroup>
          {KINDS.map(({ key, icon }) => (
            <ExplanationRow
              key={key}
              icon={icon}
              title={t(`common.deductionClass.${key}`)}
              text={t(`about.help.${key}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('about.help.rules')}>
        <RowGroup>
          {RULES.map(({ key, icon }) => (
            <ExplanationRow
              key={key}
              icon={icon}
              title={t(`about.help.${key}`)}
              text={t(`about.help.${key}Text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Note>{t('about.help.disclaimer')}</Note>
    </Screen>
  );
}
