import type { ReactElement } from 'react';

import { t } from '@/infrastructure/localization/translate';
import { MAX_NAME_LENGTH } from '@/ledger/records';

import { Input } from './form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="secondaryText"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={value === '' ? null : clearButton}
    />
  );
}
