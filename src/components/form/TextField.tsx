import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { MAX_NAME_LENGTH } from '@/ledger/records';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface ControlledProps<Values extends FieldValues, Value> {
  // The form's output type is irrelevant to a field.
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

export type TextFieldProps<Values extends FieldValues> = ControlledProps<Values, string> &
  FieldProps &
  Omit<InputProps, 'value' | 'ref'>;

/** A labelled text input bound to a form value. A keystroke re-renders only this field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  warning,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} warning={warning} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? warning ?? hint}
        value={value}
        maxLength={MAX_NAME_LENGTH}
        hasWarning={warning !== undefined}
        hasError={error !== undefined}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          markTouched();
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}
