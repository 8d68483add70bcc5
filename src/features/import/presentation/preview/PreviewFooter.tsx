import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footer, FooterCaption } from '@/components/Footer';
import { useSheet } from '@/components/hooks/useSheet';
import type { Task } from '@/components/hooks/useTask';
import { OptionSheet } from '@/components/OptionSheet';
import { TaskProgress } from '@/components/TaskProgress';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import { listPayerOptions } from './describeRows';
import { STEP_ROW_COUNT } from '../../data/commitImport';
import type { ImportDraft } from '../../domain/draft';
import type { ImportPlan } from '../../domain/planImport';

interface PreviewFooterProps {
  draft: ImportDraft;
  plan: ImportPlan;
  commit: Task<[ImportDraft]>;
}

/** The import button, or the save's progress. It first asks who paid, if that is needed and still unanswered. */
export function PreviewFooter({ draft, plan, commit }: PreviewFooterProps): ReactElement {
  const { isReadOnly } = useCurrentHome();
  const payerSheet = useSheet();
  const { skippedCount, flaggedCount } = plan;
  const count = plan.addedRows.length;
  const payerOptions = listPayerOptions(draft.context.owners);
  const needsPayer = plan.hasRowsWithoutPayer && draft.defaultPayer === null;
  const doubtCount = plan.addedRows.reduce((sum, row) => sum + row.doubts.length, 0);
  const summary = joinDetails([
    doubtCount > 0 && t('import.section.doubts', { count: doubtCount }),
    skippedCount > 0 && t('import.section.skipped', { count: skippedCount }),
    flaggedCount > 0 && t('import.section.duplicates', { count: flaggedCount }),
    count > 0 && t('import.undoWindow'),
  ]);
  const caption = isReadOnly
    ? t('common.readOnly')
    : summary.replace(/^./, (first) => first.toUpperCase());

  function confirmWithPayer(value: string): void {
    const defaultPayer = payerOptions.find((option) => option.value === value)?.payer ?? null;
    commit.run({ ...draft, defaultPayer });
  }

  // A save of one step is over before a progress bar could be read.
  if (commit.isBusy && count > STEP_ROW_COUNT) {
    return (
      <Footer>
        <TaskProgress
          title={t('import.saving')}
          fraction={commit.fraction}
          onCancel={commit.cancel}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      {caption !== '' && <FooterCaption>{caption}</FooterCaption>}
      <Button
        label={count === 0 ? t('import.nothingNew') : t('import.confirm', { count })}
        isBusy={commit.isBusy}
        isDisabled={count === 0 || isReadOnly}
        onPress={needsPayer ? payerSheet.open : () => commit.run(draft)}
      />
      <OptionSheet
        controller={payerSheet}
        title={t('import.payer.title')}
        options={payerOptions}
        onSelect={confirmWithPayer}
      />
    </Footer>
  );
}
