import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

const MAX_AMOUNT_TEXT_LENGTH = 18;

/** A field for an unsigned amount in kronor. Validate it with a schema from `fieldSchemas`. */
export function AmountField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  return (
    <TextField inputMode="decimal" maxLength={MAX_AMOUNT_TEXT_LENGTH} trailing="kr" {...props} />
  );
}
