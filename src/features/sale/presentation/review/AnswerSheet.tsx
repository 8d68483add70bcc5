import { type ReactElement, useRef } from 'react';

import { useDialogs } from '@/components/hooks/useDialogs';
import type { SheetController } from '@/components/hooks/useSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { PurchasePickerSheet } from '@/features/entries/presentation/form/PurchasePickerSheet';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney, sumAmounts } from '@/lib/money';

import type { ReviewAnswer } from '../../domain/reviewAnswer';
import type { ReviewQuestion } from '../../domain/reviewQuestions';
import { getEntryTitle } from '../formatEstimate';
import { ConditionAnswer } from './ConditionAnswer';
import { ReplacementAnswer } from './ReplacementAnswer';

interface AnswerSheetProps {
  controller: SheetController;
  /** Questions of one kind, which get the same answer. */
  questions: readonly ReviewQuestion[];
  onAnswer: (answer: ReviewAnswer) => void;
}

export function AnswerSheet({
  controller,
  questions,
  onAnswer,
}: AnswerSheetProps): ReactElement | null {
  const { confirmDiscard } = useDialogs();
  const hasTypedInput = useRef(false);
  const [first] = questions;
  if (first === undefined) return null;
  if (first.kind === 'refund') {
    return (
      <PurchasePickerSheet
        controller={controller}
        refund={first.entry}
        selectedId={first.entry.refundOfEntryId ?? undefined}
        onSelect={(refundOfEntryId) => onAnswer({ refundOfEntryId })}
      />
    );
  }

  const guardedController: SheetController = {
    ...controller,
    close: async () => {
      if (!hasTypedInput.current || (await confirmDiscard())) controller.close();
    },
    handleDismiss: () => {
      hasTypedInput.current = false;
      controller.handleDismiss();
    },
  };
  const entries = questions.map((question) => question.entry);
  const subject = joinDetails([
    entries.length === 1
      ? getEntryTitle(first.entry)
      : t('common.entryCount', { count: entries.length }),
    formatMoney(sumAmounts(entries.map((entry) => entry.amount ?? 0))),
  ]);
  return (
    <Sheet controller={guardedController} title={t(`sale.review.${first.kind}.title`)}>
      <Text color="secondaryText">{subject}</Text>
      {first.kind === 'condition' ? (
        <ConditionAnswer entries={entries} onAnswer={onAnswer} />
      ) : (
        <ReplacementAnswer
          entry={entries.length === 1 ? first.entry : null}
          onType={() => (hasTypedInput.current = true)}
          onAnswer={onAnswer}
        />
      )}
    </Sheet>
  );
}
