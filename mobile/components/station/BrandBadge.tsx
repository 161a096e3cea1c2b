import type { Brand } from '@gadeuk/contracts/stations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';

const MIN_WIDTH_FOR_ROW_BADGE = 350;

const BRAND_INITIALS: Record<Brand, string> = {
  sk: 'SK',
  gs: 'GS',
  hyundai: 'HD',
  soil: 'S-OIL',
  nh: 'NH',
  altteul: '알뜰',
  e1: 'E1',
  skgas: 'SK',
  other: '자가',
};

export function BrandBadge({ brand, size = 44 }: { brand: Brand; size?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.brands.${brand}`)}
      className="items-center justify-center rounded-field border border-border bg-background"
      style={{ width: size, height: size }}
    >
      <Text size={size > 44 ? 'body' : 'footnote'} weight="bold" allowFontScaling={false}>
        {BRAND_INITIALS[brand]}
      </Text>
    </View>
  );
}

/** Renders nothing on a narrow screen or with large text, where the station's name needs the width. */
export function RowBrandBadge({ brand }: { brand: Brand }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_ROW_BADGE && <BrandBadge brand={brand} />;
}
