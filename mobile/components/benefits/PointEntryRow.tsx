import type { PointEntry } from '@gadeuk/contracts/benefits';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMonthDay } from '@/utils/format';

const ENTRY_ICONS: Record<PointEntry['type'], IconName> = {
  earned: 'add',
  redeemed: 'remove',
  granted: 'gift-outline',
  restored: 'arrow-undo-outline',
  reversed: 'arrow-undo-outline',
};

export const PointEntryRow = memo(function PointEntryRow({
  entry,
}: {
  entry: PointEntry;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, amount, description, createdAt } = entry;
  const isCredit = amount > 0;
  return (
    <View accessible>
      <ListRow
        leading={
          <IconCircle
            name={ENTRY_ICONS[type]}
            tone={isCredit ? 'success' : 'neutral'}
            diameter={40}
          />
        }
        title={description}
        subtitle={`${formatMonthDay(createdAt, language)} · ${t(`more.points.types.${type}`)}`}
        trailing={
          <Text
            weight="bold"
            color={isCredit ? 'success' : 'text'}
            maxFontSizeMultiplier={1.3}
            className="shrink-0"
          >
            {(isCredit ? '+' : '−') + t('more.points.amount', { amount: Math.abs(amount) })}
          </Text>
        }
      />
    </View>
  );
});
