import {
  FULL_TANK_AMOUNT,
  MAX_ORDER_AMOUNT,
  MIN_ORDER_AMOUNT,
  ORDER_AMOUNT_STEP,
} from '@gadeuk/contracts/orders';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASS_NAME } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Logo } from '@/components/ui/Logo';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import type { OrderQuote } from '@/hooks/useOrderQuote';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { AMOUNT_PRESETS, AMOUNT_STEP_RANGES } from '@/utils/amount-input';
import { formatLitres, formatNumber } from '@/utils/format';
import { AMOUNT_MODES, type AmountUnit, type OrderForm } from '@/utils/order-form';
import { AmountInput } from './AmountInput';
import { Stepper } from './Stepper';

const AMOUNT_LIMITS = { min: MIN_ORDER_AMOUNT, max: MAX_ORDER_AMOUNT, step: ORDER_AMOUNT_STEP };

interface AmountCardProps {
  form: OrderForm;
  orderQuote: OrderQuote;
}

/** The amount in the other unit, or why it is invalid. */
function AmountHint({ form: { amountMode }, orderQuote }: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { quote, isAmountInvalid, error } = orderQuote;
  if (isAmountInvalid && amountMode !== 'fullTank')
    return <FieldError message={t(`order.amount.errors.${amountMode}`, AMOUNT_LIMITS)} />;
  if (!quote || error) return null;
  return (
    <Text size="caption" color="textMuted" className="text-center">
      {t(`order.amount.estimates.${amountMode}`, {
        litres: formatLitres(quote.estimatedLitres, 1, language),
        grossAmount: quote.grossAmount,
        unitPrice: quote.unitPrice,
      })}
    </Text>
  );
}

function AmountEditor({
  form,
  orderQuote,
  unit,
}: AmountCardProps & { unit: AmountUnit }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const amountText = form.amountTexts[unit];

  function changeAmount(amount: string | number): void {
    dispatch(cartChanged({ amountTexts: { ...form.amountTexts, [unit]: String(amount) } }));
  }

  return (
    <>
      <View className="gap-1">
        <Stepper
          value={Number(amountText) || 0}
          range={AMOUNT_STEP_RANGES[unit]}
          decreaseLabel={t('order.amount.decrease')}
          increaseLabel={t('order.amount.increase')}
          onChange={changeAmount}
        >
          <AmountInput
            unit={unit}
            amountText={amountText}
            isInvalid={orderQuote.isAmountInvalid}
            onChange={changeAmount}
          />
        </Stepper>
        <View className="min-h-[18px] flex-row justify-center">
          <AmountHint form={form} orderQuote={orderQuote} />
        </View>
      </View>
      <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
        {AMOUNT_PRESETS[unit].map((preset) => (
          <Chip
            key={preset}
            isStretched
            label={unit === 'won' ? formatNumber(preset) : t('order.litres', { litres: preset })}
            isSelected={preset === Number(amountText)}
            onPress={() => changeAmount(preset)}
          />
        ))}
      </View>
    </>
  );
}

function FullTankSummary(props: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[122px] items-center justify-center gap-1">
      <View className="flex-row items-center gap-2 pb-1">
        <Logo size={44} dropColor="brand" gaugeColor="onBrand" />
        <Text size="title" weight="bold" className="shrink">
          {t('order.amount.fullTankTitle')}
        </Text>
      </View>
      <Text size="caption" className="text-center">
        {t('order.amount.fullTankMessage', { amount: FULL_TANK_AMOUNT })}
      </Text>
      <AmountHint {...props} />
    </View>
  );
}

export function AmountCard(props: AmountCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { amountMode } = props.form;
  return (
    <View className={clsx(CARD_CLASS_NAME, 'gap-2 p-3')}>
      <SegmentedControl
        options={AMOUNT_MODES.map((value) => ({ value, label: t(`order.amount.modes.${value}`) }))}
        selectedValue={amountMode}
        onSelect={(value) => dispatch(cartChanged({ amountMode: value }))}
      />
      {amountMode === 'fullTank' ? (
        <FullTankSummary {...props} />
      ) : (
        <AmountEditor {...props} unit={amountMode} />
      )}
    </View>
  );
}
