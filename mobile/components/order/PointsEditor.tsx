import type { Quote } from '@gadeuk/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getPointStepRange } from '@/utils/amount-input';
import { formatNumber } from '@/utils/format';
import { ALL_POINTS } from '@/utils/order-form';
import { Stepper } from './Stepper';

interface PointsEditorProps {
  quote: Quote;
  initialPointLimit: number;
  onSubmit: (pointLimit: number) => void;
}

export function PointsEditor({ quote, initialPointLimit, onSubmit }: PointsEditorProps): ReactNode {
  const { t } = useTranslation();
  const [pointLimit, setPointLimit] = useState(initialPointLimit);
  const { pointBalance, maxApplicablePoints } = quote;
  const range = getPointStepRange(maxApplicablePoints);
  const isPartial = pointLimit > 0 && pointLimit < ALL_POINTS;

  return (
    <>
      <Text color="textMuted">{t('order.points.sheetMessage', { pointBalance })}</Text>
      <CardList>
        <RadioRow
          title={t('order.points.all')}
          subtitle={t('order.points.allMessage', { pointCount: maxApplicablePoints })}
          isSelected={pointLimit === ALL_POINTS}
          onPress={() => setPointLimit(ALL_POINTS)}
        />
        <RadioRow
          title={t('order.points.decline')}
          subtitle={t('order.points.noneMessage')}
          isSelected={pointLimit === 0}
          onPress={() => setPointLimit(0)}
        />
        {range.max > range.min && (
          <RadioRow
            title={t('order.points.some')}
            subtitle={t('order.points.someMessage')}
            isSelected={isPartial}
            onPress={() => setPointLimit(range.min)}
          />
        )}
        {isPartial && (
          <View className="px-4 py-3">
            <Stepper
              value={pointLimit}
              range={range}
              decreaseLabel={t('order.points.decrease')}
              increaseLabel={t('order.points.increase')}
              onChange={setPointLimit}
            >
              <Text aria-live="polite" size="title" weight="bold" isTabular>
                {formatNumber(pointLimit)}
              </Text>
            </Stepper>
          </View>
        )}
      </CardList>
      <Button label={t('common.done')} onPress={() => onSubmit(pointLimit)} />
    </>
  );
}
