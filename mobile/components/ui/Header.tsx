import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '@/store/hooks';
import { selectStartPath } from '@/store/session';
import { navigateBackOrTo } from '@/utils/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The amber bar under the status bar. Its content uses the `onBar` colours. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="rounded-b-panel bg-bar" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** A page's header: a back button and a centred title. */
export function Header({
  title,
  trailing,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const startPath = useAppSelector(selectStartPath);
  return (
    <HeaderBar>
      <View className="min-h-[52px] flex-row items-center px-2.5 py-1">
        <View className="min-w-16">
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            color="onBar"
            onPress={() => (onBack ? onBack() : navigateBackOrTo(startPath))}
          />
        </View>
        <Text
          role="heading"
          size="label"
          weight="bold"
          color="onBar"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-16 items-end">{trailing}</View>
      </View>
    </HeaderBar>
  );
}

/** A tab's header: a large title at the left. */
export function TabHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <HeaderBar>
      <View className="flex-row flex-wrap items-center gap-x-3 px-5 py-3.5">
        <Text role="heading" size="title" weight="bold" color="onBar" className="grow">
          {title}
        </Text>
        {trailing}
      </View>
    </HeaderBar>
  );
}
