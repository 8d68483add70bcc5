import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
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
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        color="secondaryText"
        label={t('common.clear')}
        onPress={() => onChangeText('')}
      />
    </View>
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

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.gap },
});
