import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { buildPriceChart } from '@/utils/price-chart';

const CHART_HEIGHT = 80;
const LINE_HEIGHT = 52;
const DOT_RADIUS = 4.5;

export function PriceChart({ prices }: { prices: number[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { linePath, lastPoint } = buildPriceChart(prices, {
    width: width - DOT_RADIUS,
    height: LINE_HEIGHT,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={t('station.history.chartLabel', {
        minPrice: Math.min(...prices),
        maxPrice: Math.max(...prices),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <Svg
          width={width}
          height={CHART_HEIGHT}
          viewBox={`0 ${-DOT_RADIUS} ${width} ${CHART_HEIGHT}`}
        >
          <Path d={`${linePath}V${CHART_HEIGHT}H0Z`} fill={colors.tint} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.brandStrong}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.text} />
        </Svg>
      )}
    </View>
  );
}
