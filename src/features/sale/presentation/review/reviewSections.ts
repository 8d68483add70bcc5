import type { CardListSection } from '@/components/CardList';
import { t } from '@/infrastructure/localization/translate';
import { groupBy } from '@/lib/groupBy';

import type { QuestionKind, ReviewQuestion } from '../../domain/reviewQuestions';

/** A row that acts on several questions: those of one kind, or of one kind and group name. */
export interface GroupItem {
  type: 'kind' | 'group';
  kind: QuestionKind;
  name: string;
  questions: ReviewQuestion[];
}

export type ReviewItem = { id: string } & (
  GroupItem | { type: 'question'; question: ReviewQuestion }
);

/** A replacement has a repair part, so its answer can add a question about condition. */
const KIND_ORDER: QuestionKind[] = ['replacement', 'condition', 'refund', 'redone'];

function getMagnitude({ entry }: ReviewQuestion): number {
  return Math.abs(entry.amount ?? 0);
}

/** Everyday purchases rarely have a project, but those for one room or part share their answer. */
export function getGroupName({ entry }: ReviewQuestion): string | null {
  return (
    entry.projectName ?? entry.roomName ?? (entry.partId && t(`common.partKind.${entry.partId}`))
  );
}

function listGroupSections(
  kind: QuestionKind,
  kindQuestions: readonly ReviewQuestion[],
): CardListSection<ReviewItem>[] {
  const groups = [...groupBy(kindQuestions, getGroupName)].sort(
    ([first], [second]) => Number(first === null) - Number(second === null),
  );
  return groups.map(([groupName, questions], index) => {
    const name = groupName ?? t('sale.review.noProject');
    const items = questions.map((question): ReviewItem => ({
      type: 'question',
      id: `question:${kind}:${question.entry.id}`,
      question,
    }));
    if (kind !== 'refund' && questions.length > 1) {
      items.unshift({ type: 'group', id: `group:${kind}:${index}`, kind, name, questions });
    }
    return { title: name, items };
  });
}

/** Groups `questions` by kind and then by `getGroupName`, with the largest amounts first. */
export function listReviewSections(
  questions: readonly ReviewQuestion[],
): CardListSection<ReviewItem>[] {
  const questionsByKind = groupBy(
    [...questions].sort((a, b) => getMagnitude(b) - getMagnitude(a)),
    (question) => question.kind,
  );
  return KIND_ORDER.flatMap((kind) => {
    const kindQuestions = questionsByKind.get(kind);
    if (kindQuestions === undefined) return [];
    const name = t(`sale.review.${kind}.title`);
    const item: ReviewItem = { type: 'kind', id: kind, kind, name, questions: kindQuestions };
    return [{ items: [item] }, ...listGroupSections(kind, kindQuestions)];
  });
}
