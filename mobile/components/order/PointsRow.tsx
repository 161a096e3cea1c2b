import type { Quote } from '@gadeuk/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { cartChanged } from '@/store/cart';
import { useAppDispatch } from '@/store/hooks';
import { ALL_POINTS, getPointLimit, getRedeemedPoints, type OrderForm } from '@/utils/order-form';
import { PointsEditor } from './PointsEditor';

function PointsQuestion({
  pointBalance,
  onAnswer,
}: {
  pointBalance: number;
  onAnswer: (pointLimit: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="my-1 gap-2 rounded-2xl bg-tint p-3">
      <View>
        <Text weight="semibold">{t('order.points.question', { pointBalance })}</Text>
        <Text size="caption" color="textMuted">
          {t('order.points.questionMessage')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          size="small"
          variant="secondary"
          className="grow"
          label={t('order.points.decline')}
          onPress={() => onAnswer(0)}
        />
        <Button
          size="small"
          className="grow"
          label={t('order.points.accept')}
          onPress={() => onAnswer(ALL_POINTS)}
        />
      </View>
    </View>
  );
}

function PointsLine({ quote, onChange }: { quote: Quote; onChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pointBalance } = quote;
  const pointCount = getRedeemedPoints(quote);
  const noteKey = pointCount === pointBalance ? 'allUsed' : 'balance';
  return (
    <View className="flex-row items-start justify-between gap-3">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
        <Text>{t('order.lines.points')}</Text>
        <Text size="caption" color="textMuted">
          {t(`order.points.${noteKey}`, { pointBalance })}
        </Text>
        <LinkButton
          label={t('common.change')}
          accessibilityLabel={t('order.points.change')}
          onPress={onChange}
        />
      </View>
      {pointCount > 0 ? (
        <Text weight="bold" color="success">
          {t('order.won', { amount: -pointCount })}
        </Text>
      ) : (
        <Text color="textMuted">{t('order.points.notUsed')}</Text>
      )}
    </View>
  );
}

export function PointsRow({ form, quote }: { form: OrderForm; quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { settingsQuery, updateSettings, saveError } = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUnanswered = settingsQuery.data?.redeemsPoints === null && form.pointLimit === undefined;

  function selectPointLimit(pointLimit: number): void {
    setIsSheetOpen(false);
    dispatch(cartChanged({ pointLimit }));
    const appliesToLaterOrders = pointLimit === 0 || pointLimit === ALL_POINTS;
    if (appliesToLaterOrders) void updateSettings({ redeemsPoints: pointLimit > 0 });
  }

  return (
    <>
      {isUnanswered ? (
        <PointsQuestion pointBalance={quote.pointBalance} onAnswer={selectPointLimit} />
      ) : (
        <PointsLine quote={quote} onChange={() => setIsSheetOpen(true)} />
      )}
      {saveError !== undefined && <FieldError message={t('order.points.saveFailed')} />}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('order.points.sheetTitle')}
      >
        <PointsEditor
          quote={quote}
          initialPointLimit={getPointLimit(form, settingsQuery.data)}
          onSubmit={selectPointLimit}
        />
      </Sheet>
    </>
  );
}
