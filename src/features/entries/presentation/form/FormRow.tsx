import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';

interface FormRowProps {
  icon: IconName;
  label: string;
  /** Null when nothing is chosen. */
  valueText: string | null;
  /** Shown in place of a value. */
  emptyText?: string;
  /** Shows `emptyText` in amber. */
  isRequired?: boolean;
  onPress: () => void;
}

/** A longer value does not fit beside its label on the narrowest phone, and goes below it. */
const MAX_INLINE_VALUE_LENGTH = 20;

/** A row of the form that shows a choice and opens its sheet. */
export function FormRow({
  icon,
  label,
  valueText,
  emptyText = t('common.none'),
  isRequired = false,
  onPress,
}: FormRowProps): ReactElement {
  const placeholder = isRequired ? <Badge label={emptyText} /> : emptyText;
  const value = valueText === null ? placeholder : <Text variant="small">{valueText}</Text>;
  const isInline = (valueText ?? '').length <= MAX_INLINE_VALUE_LENGTH;
  return (
    <ListRow
      aria-label={`${label}: ${valueText ?? emptyText}`}
      leading={<Icon name={icon} />}
      title={label}
      titleVariant="body"
      detail={isInline && value}
      onPress={onPress}
    >
      {!isInline && value}
    </ListRow>
  );
}
