import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { t } from '@/infrastructure/localization/translate';
import { useColors } from '@/infrastructure/theme/useTheme';
import { useLedgerQuery } from '@/ledger/useLedger';

import { updateValues, useEntryForm } from './entryFormContext';
import { ReadingCheck, useReadingMark } from './ReadingCheck';
import { listReferenceOptions } from '../../data/listReferenceOptions';
import { listCompletions } from '../../domain/companyNames';

/** A new name creates the company on save. Saved companies are offered while the user types. */
export function CompanyField(): ReactElement {
  const { form, home } = useEntryForm();
  const colors = useColors();
  const name = useWatch({ control: form.control, name: 'companyName' });
  const companies = useLedgerQuery(listReferenceOptions, home.id, 'company');
  const { warning, markEdited } = useReadingMark('company');
  const completions = warning === undefined ? listCompletions(companies, name) : [];
  return (
    <View>
      <TextField
        control={form.control}
        name="companyName"
        label={t('entryForm.label.companyName')}
        placeholder={t('entryForm.missing.companyName')}
        placeholderTextColor={colors.warning}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        warning={name.trim() === '' ? '' : warning}
        onChangeText={markEdited}
        onSubmitEditing={() => form.setFocus('description')}
      />
      <ReadingCheck field="company" />
      {completions.length > 0 && (
        <ChipScroller>
          {completions.map((company) => (
            <Chip
              key={company.id}
              label={company.name}
              onPress={() => {
                markEdited();
                updateValues(form, { companyName: company.name });
              }}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}
