import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { t } from '@/infrastructure/localization/translate';
import { foldText } from '@/lib/text';

import { Button } from './Button';
import { CardSegment } from './Card';
import type { SheetController } from './hooks/useSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Note } from './Note';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  controller: SheetController;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Offers to create what the user types, when no option has that name. */
  onCreate?: (name: string) => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

/** A sheet that picks one of `options`, with search for long lists. */
export function OptionSheet<Value>({
  title,
  ...listProps
}: OptionListProps<Value> & { title: string }): ReactElement {
  return (
    <Sheet controller={listProps.controller} title={title} isScrollable={false}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList<Value>({
  controller,
  options,
  selectedValue,
  onSelect,
  onCreate,
}: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const matches = options.filter((option) =>
    foldText(`${option.label} ${option.subtitle ?? ''}`).includes(foldedQuery),
  );
  const isNewName =
    foldedQuery !== '' && !matches.some((option) => foldText(option.label) === foldedQuery);
  return (
    <>
      {(onCreate || options.length > MAX_OPTIONS_WITHOUT_SEARCH) && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t(onCreate ? 'common.searchOrCreate' : 'common.search')}
        />
      )}
      {onCreate && isNewName && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('common.createNamed', { name: query.trim() })}
          onPress={() => controller.closeAndRun(() => onCreate(query.trim()))}
        />
      )}
      {matches.length === 0 && !(onCreate && isNewName) && (
        <Note>{t(onCreate ? 'common.typeFirstName' : 'common.noMatches')}</Note>
      )}
      <FlatList
        data={matches}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH + 2}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              role="radio"
              aria-checked={item.value === selectedValue}
              title={item.label}
              titleVariant={item.value === selectedValue ? 'strong' : 'body'}
              subtitle={item.subtitle}
              icon={item.icon}
              trailingIcon={item.value === selectedValue ? 'check' : null}
              onPress={() => controller.closeAndRun(() => onSelect(item.value))}
            />
          </CardSegment>
        )}
      />
    </>
  );
}
