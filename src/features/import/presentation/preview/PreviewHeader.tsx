import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Section } from '@/components/Section';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';

import { isSamePayer, listPayerOptions } from './describeRows';
import { FileCard } from './FileCard';
import { MappingSection } from './MappingSection';
import { groupTablesByLayout, type ImportDraft } from '../../domain/draft';
import type { ImportPlan } from '../../domain/planImport';

interface PreviewHeaderProps {
  draft: ImportDraft;
  plan: ImportPlan;
  onChange: (draft: ImportDraft) => void;
}

/** The choices that apply to whole tables: which ones, their columns, and who paid. */
export function PreviewHeader({ draft, plan, onChange }: PreviewHeaderProps): ReactElement {
  const groups = groupTablesByLayout(draft);
  const { owners } = draft.context;
  return (
    <View style={styles.header}>
      <FileCard draft={draft} onChange={onChange} />
      {groups.map((tableIndexes) => (
        <MappingSection
          key={tableIndexes[0]}
          draft={draft}
          tableIndexes={tableIndexes}
          isNamed={groups.length > 1}
          onChange={onChange}
        />
      ))}
      {owners.length > 1 && plan.hasRowsWithoutPayer && (
        <Section title={t('import.payer.title')}>
          <ChipGroup>
            {listPayerOptions(owners).map(({ value, label, payer }) => (
              <Chip
                key={value}
                label={label}
                isSelected={isSamePayer(payer, draft.defaultPayer)}
                onPress={() => onChange({ ...draft, defaultPayer: payer })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
