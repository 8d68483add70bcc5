import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

import { ENTRY_CHECKS, type EntryCheck, type PdfCheck } from '../../data/loadPdfCheck';

const ICONS: Record<EntryCheck, IconName> = {
  incomplete: 'alert-circle-outline',
  duplicate: 'content-copy',
  noReceipt: 'paperclip',
  noDescription: 'text-box-outline',
};

interface PdfCheckListProps {
  check: PdfCheck;
  saleYear: number;
}

export function PdfCheckList({ check, saleYear }: PdfCheckListProps): ReactElement {
  const navigation = useNavigation();
  const { isReadOnly } = useCurrentHome();
  const { entryIds, hasPrices, openQuestionCount } = check;
  const failedChecks = ENTRY_CHECKS.filter((name) => entryIds[name].length > 0);
  if (failedChecks.length === 0 && hasPrices && openQuestionCount === 0) {
    return (
      <Banner
        tone="success"
        title={t('sale.pdf.allClear')}
        message={t('sale.pdf.allClearMessage')}
      />
    );
  }
  return (
    <Section title={t('sale.pdf.check')}>
      <RowGroup>
        {!hasPrices && (
          <ListRow
            icon="tag-outline"
            iconTone="warning"
            title={t('sale.pdf.noPrices')}
            subtitle={t('sale.pdf.noPricesHint')}
            onPress={() => navigation.navigate('SaleDetails')}
          />
        )}
        {openQuestionCount > 0 && (
          <ListRow
            icon="help-circle-outline"
            iconTone="warning"
            title={t('sale.banner.questions', { count: openQuestionCount })}
            subtitle={t('sale.pdf.questionsHint')}
            onPress={
              isReadOnly
                ? undefined
                : () => navigation.navigate('SaleReview', { saleYear }, { pop: true })
            }
          />
        )}
        {failedChecks.map((name) => (
          <ListRow
            key={name}
            icon={ICONS[name]}
            iconTone="warning"
            title={t(`sale.pdf.${name}`)}
            subtitle={t(`sale.pdf.${name}Hint`)}
            value={String(entryIds[name].length)}
            onPress={() =>
              navigation.navigate('FilteredEntries', {
                title: t(`sale.pdf.${name}`),
                filter: { ids: entryIds[name] },
              })
            }
          />
        ))}
      </RowGroup>
      <Note>{t('sale.pdf.checkNote')}</Note>
    </Section>
  );
}
