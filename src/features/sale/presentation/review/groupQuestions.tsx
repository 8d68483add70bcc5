import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { SectionLabel } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { groupBy } from '@/lib/groupBy';

import type { QuestionKind, ReviewQuestion } from '../../domain/reviewQuestions';
import type { CardGroup } from '../CardList';

interface HeaderProps {
  kind: QuestionKind;
  questions: readonly ReviewQuestion[];
  onAsk: (questions: readonly ReviewQuestion[]) => void;
}

/** A replacement has a repair part, so its answer can add a question about condition. */
const KIND_ORDER: QuestionKind[] = ['replacement', 'condition', 'refund', 'redone'];

/** Groups `questions` by kind and then by project, with those outside any project last. */
export function groupQuestions(
  questions: readonly ReviewQuestion[],
  onAsk: HeaderProps['onAsk'],
): CardGroup<ReviewQuestion>[] {
  return KIND_ORDER.flatMap((kind) => {
    const kindQuestions = questions.filter((question) => question.kind === kind);
    const projects = [...groupBy(kindQuestions, ({ entry }) => entry.projectName)].sort(
      ([first], [second]) => Number(first === null) - Number(second === null),
    );
    return projects.map(([projectName, items], index) => ({
      key: `project:${kind}:${projectName ?? ''}`,
      items,
      header: (
        <>
          {index === 0 && (
            <KindHeader
              kind={kind}
              questions={projects.length > 1 ? kindQuestions : []}
              onAsk={onAsk}
            />
          )}
          <ProjectHeader
            name={projectName ?? t('sale.review.noProject')}
            kind={kind}
            questions={items}
            onAsk={onAsk}
          />
        </>
      ),
    }));
  });
}

function KindHeader({ kind, questions, onAsk }: HeaderProps): ReactElement {
  const hasCommonAnswer = kind === 'condition' || kind === 'replacement';
  return (
    <View style={styles.kind}>
      <Text role="heading" variant="heading">
        {t(`sale.review.${kind}.title`)}
      </Text>
      <Text variant="small" color="secondaryText">
        {t(`sale.review.${kind}.message`)}
      </Text>
      {hasCommonAnswer && questions.length > 1 && (
        <ChipGroup>
          <Chip
            variant="suggestion"
            icon="check-all"
            label={t('sale.review.applyToKind', { number: questions.length })}
            onPress={() => onAsk(questions)}
          />
        </ChipGroup>
      )}
    </View>
  );
}

function ProjectHeader({
  name,
  kind,
  questions,
  onAsk,
}: HeaderProps & { name: string }): ReactElement {
  const isAllTicked = questions.every((question) => question.isAnswered);
  const tickLabel = t(isAllTicked ? 'sale.review.redone.untickAll' : 'sale.review.redone.tickAll');
  const label = kind === 'redone' ? tickLabel : t('sale.review.applyToAll');
  return (
    <View style={styles.project}>
      <View style={styles.projectName}>
        <SectionLabel title={name} />
      </View>
      {kind !== 'refund' && questions.length > 1 && (
        <Touchable
          aria-label={`${label}: ${name}`}
          onPress={() => onAsk(questions)}
          style={styles.action}
        >
          <Text variant="label" color="link">
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { gap: spacing.tiny, paddingTop: spacing.large, paddingHorizontal: spacing.tiny },
  project: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: spacing.tiny,
  },
  projectName: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.tiny },
});
