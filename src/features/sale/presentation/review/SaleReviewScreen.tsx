import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Footer, FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useSheet } from '@/components/hooks/useSheet';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { AnswerSheet } from './AnswerSheet';
import { ApplyToAllRow, KindRow } from './GroupRows';
import { QuestionRow } from './QuestionRow';
import { listReviewSections, type ReviewItem } from './reviewSections';
import { loadReviewQuestions, saveReviewAnswer } from '../../data/review';
import type { ReviewAnswer } from '../../domain/reviewAnswer';
import type { ReviewQuestion } from '../../domain/reviewQuestions';

export function SaleReviewScreen({ route }: StaticScreenProps<{ saleYear: number }>): ReactElement {
  const { saleYear } = route.params;
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const sheet = useSheet();
  const { askConfirmation } = useDialogs();
  const questions = useLedgerQuery(loadReviewQuestions, home, saleYear);
  const [showsAnswered, setShowsAnswered] = useState(false);
  const [askedQuestions, setAskedQuestions] = useState<readonly ReviewQuestion[]>([]);
  const save = useAction(async (targets: readonly ReviewQuestion[], answer: ReviewAnswer) => {
    const confirmation = {
      title: t('sale.review.replaceTitle', { number: targets.length }),
      confirmLabel: t('sale.review.replace'),
      isDestructive: true,
    };
    if (showsAnswered && targets.length > 1 && !(await askConfirmation(confirmation))) return;
    const entryIds = targets.map(({ entry }) => entry.id);
    saveReviewAnswer(ledger, home.id, entryIds, answer);
    sheet.close();
  });

  function askQuestions(targets: readonly ReviewQuestion[]): void {
    if (targets[0]?.kind === 'redone') {
      save.run(targets, { isSuperseded: targets.some((target) => !target.isAnswered) });
      return;
    }
    setAskedQuestions(targets);
    sheet.open();
  }

  function renderRow(item: ReviewItem): ReactElement {
    if (item.type === 'question') {
      return <QuestionRow question={item.question} onPress={() => askQuestions([item.question])} />;
    }
    const Row = item.type === 'kind' ? KindRow : ApplyToAllRow;
    return <Row group={item} onPress={() => askQuestions(item.questions)} />;
  }

  const continueButton = (
    <Button
      label={t('sale.review.continue')}
      onPress={() => navigation.navigate('SalePdf', { saleYear }, { pop: true })}
    />
  );
  if (questions.length === 0) {
    return (
      <Screen footer={continueButton}>
        <EmptyState
          icon="check"
          title={t('sale.review.emptyTitle')}
          message={t('sale.review.emptyMessage')}
        />
      </Screen>
    );
  }

  // The optional "redone" check boxes stay in the first segment, ticked or not, and are not counted.
  const answered = questions.filter(({ kind, isAnswered }) => kind !== 'redone' && isAnswered);
  const pending = questions.filter(({ kind, isAnswered }) => kind === 'redone' || !isAnswered);
  const openCount = pending.filter(({ kind }) => kind !== 'redone').length;
  const header = (
    <>
      <SegmentedControl
        options={[
          { value: false, label: t('sale.review.open', { number: openCount }) },
          { value: true, label: t('sale.review.answered', { number: answered.length }) },
        ]}
        value={showsAnswered}
        onChange={setShowsAnswered}
      />
      {showsAnswered && answered.length === 0 && <Note>{t('sale.review.noAnswers')}</Note>}
      {!showsAnswered && pending.length === 0 && (
        <EmptyState
          icon="check"
          title={t('sale.review.doneTitle')}
          message={t('sale.review.doneMessage')}
        />
      )}
    </>
  );
  return (
    <View style={styles.screen}>
      <CardList
        header={header}
        sections={listReviewSections(showsAnswered ? answered : pending)}
        renderRow={renderRow}
      />
      <Footer>
        {openCount > 0 && (
          <FooterCaption>{t('sale.review.remaining', { count: openCount })}</FooterCaption>
        )}
        {continueButton}
      </Footer>
      <AnswerSheet
        controller={sheet}
        questions={askedQuestions}
        onAnswer={(answer) => save.run(askedQuestions, answer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
