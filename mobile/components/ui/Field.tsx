import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput } from './TextInput';

interface FieldProps<Values extends FieldValues, ParsedValues> extends TextInputProps {
  control: Control<Values, unknown, ParsedValues>;
  name: FieldPath<Values>;
  label: string;
  /** Shown while the form has an error for this field. */
  errorMessage: string;
  /** Rewrites typed or pasted text, for example to group digits. */
  formatText?: (text: string) => string;
  /** Rewrites what is shown while the field is not focused, for example to mask a number. */
  formatBlurredText?: (text: string) => string;
  trailing?: ReactNode;
}

/** A labelled text input of a react-hook-form form. */
export function Field<Values extends FieldValues, ParsedValues>({
  control,
  name,
  label,
  errorMessage,
  formatText,
  formatBlurredText,
  trailing,
  className,
  ...inputProps
}: FieldProps<Values, ParsedValues>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-text' : 'border-controlBorder';

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden size="caption" weight="semibold" color="textMuted">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-field border bg-surface pr-4',
          fieldState.invalid ? 'border-danger' : validBorderClassName,
        )}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={formatBlurredText && !isFocused ? formatBlurredText(value) : value}
          onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          size="label"
          className="min-h-[54px] min-w-0 flex-1 pl-4"
          {...inputProps}
        />
        {trailing}
      </View>
      {fieldState.invalid && <FieldError message={errorMessage} />}
    </View>
  );
}
