import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { updateValues, useEntryForm } from './entryFormContext';

type Step = 'improvement' | 'repair' | 'replacement' | 'cost';

const CLASSES = ['improvement', 'repair', 'none'] as const;
type ChosenClass = (typeof CLASSES)[number];

const PREVIOUS_STEPS = {
  repair: 'improvement',
  replacement: 'improvement',
  cost: 'replacement',
} as const;

/** Finds the class by two questions, and asks what an improvement replaced. */
export function DeductionHelper({ onDone }: { onDone: () => void }): ReactElement {
  const { form } = useEntryForm();
  const [step, setStep] = useState<Step>('improvement');
  const question = t(`entryForm.deduction.${step}Question`);
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question);
  }, [question]);

  function finish(deductionClass: ChosenClass, replacementCost?: string): void {
    const keptCost = deductionClass === 'improvement' ? form.getValues('replacementCost') : '';
    updateValues(form, { deductionClass, replacementCost: replacementCost ?? keptCost });
    onDone();
  }

  function askForCost(): void {
    const typedCost = form.getValues('replacementCost');
    const replacementCost = typedCost === '0' ? '' : typedCost;
    updateValues(form, { deductionClass: 'improvement', replacementCost });
    setStep('cost');
  }

  async function finishWithCost(): Promise<void> {
    if (await form.trigger('replacementCost')) finish('improvement');
  }

  const answersByStep: Record<Step, ReactNode> = {
    improvement: <Answers onYes={() => setStep('replacement')} onNo={() => setStep('repair')} />,
    repair: <Answers onYes={() => finish('repair')} onNo={() => finish('none')} />,
    replacement: <Answers onYes={askForCost} onNo={() => finish('improvement', '0')} />,
    cost: (
      <>
        <AmountField
          control={form.control}
          name="replacementCost"
          label={t('entryForm.details.replacementCost')}
          placeholder={t('entryForm.deduction.costUnknown')}
        />
        <Button label={t('common.done')} onPress={() => void finishWithCost()} />
        <Button
          variant="secondary"
          label={t('entryForm.deduction.sameKind')}
          onPress={() => finish('repair')}
        />
      </>
    ),
  };
  return (
    <>
      <Card>
        <View accessible style={styles.question}>
          <Text variant="strong">{question}</Text>
          <Text variant="small" color="secondaryText">
            {t(`entryForm.deduction.${step}Examples`)}
          </Text>
        </View>
        {answersByStep[step]}
      </Card>
      {step === 'improvement' ? (
        <ClassOptions onSelect={finish} />
      ) : (
        <Button
          variant="plain"
          label={t('common.back')}
          onPress={() => setStep(PREVIOUS_STEPS[step])}
        />
      )}
      <Note>{t('entryForm.deduction.neverDeductible')}</Note>
    </>
  );
}

function Answers({ onYes, onNo }: { onYes: () => void; onNo: () => void }): ReactElement {
  return (
    <View style={styles.answers}>
      <View style={styles.answer}>
        <Button variant="secondary" label={t('common.yes')} onPress={onYes} />
      </View>
      <View style={styles.answer}>
        <Button variant="secondary" label={t('common.no')} onPress={onNo} />
      </View>
    </View>
  );
}

function ClassOptions({ onSelect }: { onSelect: (value: ChosenClass) => void }): ReactElement {
  const { form } = useEntryForm();
  const selectedClass = useWatch({ control: form.control, name: 'deductionClass' });
  return (
    <Section title={t('entryForm.deduction.chooseDirectly')}>
      <RowGroup>
        {CLASSES.map((value) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedClass}
            title={t(`common.deductionClass.${value}`)}
            titleVariant={value === selectedClass ? 'strong' : 'body'}
            subtitle={t(`entryForm.deduction.summary.${value}`)}
            trailingIcon={value === selectedClass ? 'check' : null}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.tiny },
  answers: { flexDirection: 'row', gap: spacing.gap },
  answer: { flex: 1 },
});
