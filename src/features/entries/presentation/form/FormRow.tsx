import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { t } from '@/infrastructure/localization/translate';

interface FormRowProps {
  icon: IconName;
  label: string;
  /** Null when nothing is chosen. */
  valueText: string | null;
  /** Shown in amber in place of a value that is missing. */
  prompt?: string;
  onPress: () => void;
}

/** A row of the form that shows a choice and opens its sheet. */
export function FormRow({ icon, label, valueText, prompt, onPress }: FormRowProps): ReactElement {
  const text = valueText ?? prompt ?? t('common.none');
  return (
    <ListRow
      aria-label={`${label}: ${text}`}
      leading={<Icon name={icon} />}
      title={label}
      titleVariant="body"
      detail={valueText === null && prompt ? <Badge label={prompt} /> : text}
      onPress={onPress}
    />
  );
}
