import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { useIsLargeText } from '@/components/hooks/useIsLargeText';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text, type TextProps } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';
import { formatMoney } from '@/lib/money';

import type { SaleEstimate } from '../../domain/calculateSaleEstimate';
import { type Deductions, sumDeductions } from '../../domain/costDeduction';
import type { DeductionRules } from '../../domain/exclusions';
import { isBelowThreshold, type YearDeduction } from '../../domain/yearDeductions';
import { listDeductionStatistics } from '../formatEstimate';

const CHEVRON_SIZE = 18;

export function DeductionTable({ estimate }: { estimate: SaleEstimate }): ReactElement {
  const styles = useStyles();
  const statistics = listDeductionStatistics(estimate);
  const totalName = t(estimate.unassessedCount > 0 ? 'sale.table.totalUpTo' : 'sale.table.total');
  if (estimate.years.length === 0) return <EmptyTable />;
  return (
    <Section title={t('sale.table.title')}>
      <RowGroup>
        <View aria-hidden style={[styles.row, styles.withoutChevron, styles.header]}>
          <Text variant="caption" color="secondaryText" style={styles.name}>
            {t('sale.table.year')}
          </Text>
          <Cells
            texts={statistics.map(({ label }) => label)}
            variant="caption"
            color="secondaryText"
          />
        </View>
        {estimate.years.map((year) => (
          <YearRow key={year.year} year={year} rules={estimate.rules} />
        ))}
        <View
          accessible
          role="summary"
          aria-label={`${totalName}: ${describeDeductions(estimate)}`}
          style={[styles.row, styles.withoutChevron, styles.total]}
        >
          <Text variant="strong" style={styles.name}>
            {totalName}
          </Text>
          <Cells texts={statistics.map(({ value }) => value)} variant="strong" />
        </View>
      </RowGroup>
    </Section>
  );
}

function describeDeductions(deductions: Deductions): string {
  return listDeductionStatistics(deductions)
    .map(({ label, value }) => `${label} ${value}`)
    .join(', ');
}

function describeEmptyYear(year: YearDeduction, rules: DeductionRules): string {
  if (!isBelowThreshold(year)) return t('sale.table.nothing');
  return t('sale.table.belowThreshold', {
    amount: formatMoney(year.qualifyingAmount),
    threshold: formatMoney(rules.constants.yearThreshold),
  });
}

function YearRow({ year, rules }: { year: YearDeduction; rules: DeductionRules }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = year.year === null ? t('common.noDate') : String(year.year);
  const emptyText = sumDeductions(year) === 0 ? describeEmptyYear(year, rules) : null;
  return (
    <Touchable
      aria-label={`${name}: ${emptyText ?? describeDeductions(year)}`}
      onPress={() => navigation.navigate('SaleYear', { saleYear: rules.saleYear, year: year.year })}
      style={styles.row}
    >
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      {emptyText === null ? (
        <Cells texts={listDeductionStatistics(year).map(({ value }) => value)} />
      ) : (
        <View style={styles.cells}>
          {isBelowThreshold(year) ? (
            <Badge label={emptyText} />
          ) : (
            <Text variant="small" color="secondaryText">
              {emptyText}
            </Text>
          )}
        </View>
      )}
      <Icon name="chevron-right" size={CHEVRON_SIZE} color="secondaryText" />
    </Touchable>
  );
}

/** Two right-aligned columns, which stack when the text is too large for them. */
function Cells({ texts, ...textProps }: TextProps & { texts: string[] }): ReactElement {
  const styles = useStyles();
  const cellStyle = [styles.cell, useIsLargeText() && styles.stackedCell];
  return (
    <View style={styles.cells}>
      {texts.map((text, index) => (
        <Text key={index} align="right" isNumeric style={cellStyle} {...textProps}>
          {text}
        </Text>
      ))}
    </View>
  );
}

function EmptyTable(): ReactElement {
  const { isReadOnly } = useCurrentHome();
  const navigation = useNavigation();
  return (
    <Section title={t('sale.table.title')}>
      <Card>
        <View>
          <Text variant="strong">{t('sale.table.emptyTitle')}</Text>
          <Text variant="small" color="secondaryText">
            {t('sale.table.emptyMessage')}
          </Text>
        </View>
        {!isReadOnly && (
          <Button
            variant="secondary"
            label={t('sale.table.import')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingLeft: spacing.margin,
    paddingRight: spacing.small,
    paddingVertical: spacing.small,
  },
  withoutChevron: { paddingRight: spacing.small + spacing.tiny + CHEVRON_SIZE },
  header: { minHeight: 38 },
  total: { backgroundColor: colors.tint },
  name: { minWidth: 58 },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  cell: { minWidth: '50%', paddingLeft: spacing.small },
  stackedCell: { minWidth: '100%' },
}));
