import { CARD_NUMBER_LENGTH, type CardCredentials } from '@gadeuk/contracts/cards';
import { type ReactNode, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { CARD_PALETTES } from '@/constants/benefit-artwork';
import {
  formatCardNumberInput,
  formatCardPinInput,
  registrationFormSchema,
} from '@/utils/card-registration';
import { groupDigits } from '@/utils/format';
import { CardFrame } from './CardFace';

interface FieldProps {
  control: Control<CardCredentials>;
}

/** Repeats the typed number on a card, for comparison with the one in the user's hand. */
export function CardNumberPreview({ control }: FieldProps): ReactNode {
  const digits = useWatch({ control, name: 'number' }).replaceAll(' ', '');
  const palette = CARD_PALETTES.standard;
  return (
    <View aria-hidden className="mb-1 w-[264px] self-center">
      <CardFrame palette={palette}>
        <Text
          size="heading"
          weight="bold"
          color={palette.textColor}
          isTabular
          maxFontSizeMultiplier={1}
          className="pt-9"
        >
          {groupDigits(digits.padEnd(CARD_NUMBER_LENGTH, '•'), 4)}
        </Text>
      </CardFrame>
    </View>
  );
}

export function CardNumberField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const number = useWatch({ control, name: 'number' });
  const { errors } = useFormState({ control, name: 'number' });
  const isValid = registrationFormSchema.shape.number.safeParse(number).success;
  const hasChecksumError = errors.number?.type === 'custom';
  return (
    <Field
      control={control}
      name="number"
      label={t('membership.register.number')}
      placeholder={t('membership.register.numberPlaceholder')}
      errorMessage={t(
        `membership.register.${hasChecksumError ? 'numberInvalid' : 'numberIncomplete'}`,
      )}
      formatText={formatCardNumberInput}
      inputMode="numeric"
      autoComplete="off"
      trailing={isValid && <Icon name="checkmark-circle" color="success" />}
    />
  );
}

export function CardPinField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      control={control}
      name="pin"
      label={t('membership.register.pin')}
      placeholder={t('membership.register.pinPlaceholder')}
      errorMessage={t('membership.register.pinIncomplete')}
      formatText={formatCardPinInput}
      inputMode="numeric"
      autoComplete="off"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'membership.register.hidePin' : 'membership.register.showPin')}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
          className="-mr-2.5"
        />
      }
    />
  );
}
