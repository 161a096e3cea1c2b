import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

const STEP_NAMES = [
  'hold',
  Platform.OS === 'android' ? 'openAndroid' : 'openIos',
  'choose',
] as const;

export function WidgetSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('widget.stepsTitle')} />
      <Card className="gap-3">
        {STEP_NAMES.map((name, index) => (
          <View key={name} accessible className="flex-row items-center gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-tint">
              <Text size="caption" weight="bold" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{t(`widget.steps.${name}`)}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
