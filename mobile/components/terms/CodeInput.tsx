import { VERIFICATION_CODE_LENGTH } from '@gadeuk/contracts/verification';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FONT_FAMILIES, TEXT_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { extractDigits } from '@/utils/digits';

interface CodeInputProps {
  ref: RefObject<OtpInputRef | null>;
  isInvalid: boolean;
  disabled: boolean;
  onChange: (code: string) => void;
}

/** `OtpInput` marks its field for the SMS autofill of both platforms. */
export function CodeInput({ ref, isInvalid, disabled, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <OtpInput
      ref={ref}
      type="numeric"
      numberOfDigits={VERIFICATION_CODE_LENGTH}
      disabled={disabled}
      onTextChange={onChange}
      focusColor={isInvalid ? colors.danger : colors.text}
      hideStick
      textInputProps={{
        'aria-label': t('auth.code.label'),
        keyboardAppearance: colorScheme,
        // A pasted code may come with spaces or the rest of the message.
        maxLength: undefined,
        onChangeText: (text) =>
          ref.current?.setValue(extractDigits(text, VERIFICATION_CODE_LENGTH)),
      }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: { gap: 8, marginTop: 8 },
        pinCodeContainerStyle: {
          flex: 1,
          borderRadius: 14,
          borderColor: isInvalid ? colors.danger : colors.controlBorder,
          backgroundColor: colors.surface,
        },
        disabledPinCodeContainerStyle: {
          borderColor: colors.border,
          backgroundColor: colors.border,
        },
        pinCodeTextStyle: {
          ...TEXT_SIZES.title,
          fontFamily: FONT_FAMILIES.display,
          color: disabled ? colors.textMuted : colors.text,
        },
      }}
    />
  );
}
