import { FULL_TANK_AMOUNT, RESERVATION_DURATION_MS } from '@gadeuk/contracts/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const TOPICS = ['authorization', 'void', 'expiry', 'discounts', 'finalDiscount'] as const;
const ANSWER_VALUES = {
  fullTankAmount: FULL_TANK_AMOUNT,
  minuteCount: RESERVATION_DURATION_MS / 60_000,
};

function Question({ topic }: { topic: (typeof TOPICS)[number] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="px-4">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-3"
      >
        <Text weight="semibold" className="flex-1">
          {t(`more.support.questions.${topic}.question`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Entrance initialScale={1}>
          <Text color="textMuted" className="pb-4">
            {t(`more.support.questions.${topic}.answer`, ANSWER_VALUES)}
          </Text>
        </Entrance>
      )}
    </View>
  );
}

export function SupportQuestions(): ReactNode {
  return (
    <CardList>
      {TOPICS.map((topic) => (
        <Question key={topic} topic={topic} />
      ))}
    </CardList>
  );
}
