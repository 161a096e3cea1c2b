import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useRaisedBrightness } from '@/hooks/useRaisedBrightness';
import { groupDigits } from '@/utils/format';
import type * as BarcodeEncoder from './draw-barcode';

const BAR_HEIGHT = 88;

/** An inline require defers bwip-js until the first barcode, and is still synchronous. */
function loadEncoder(): typeof BarcodeEncoder {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./draw-barcode');
}

interface BarcodeProps {
  barcodeValue: string;
  /** The digits below the bars, which an attendant types when the scanner fails. */
  printedNumber: string;
}

/** Black on white in both themes. The display is at full brightness while it is visible. */
export function Barcode({ barcodeValue, printedNumber }: BarcodeProps): ReactNode {
  const { t } = useTranslation();
  const xml = useMemo(() => loadEncoder().drawBarcode(barcodeValue), [barcodeValue]);
  useRaisedBrightness(true);

  return (
    <View
      accessible
      role="img"
      aria-label={t('membership.barcode', { digits: groupDigits(printedNumber, 1) })}
      accessibilityIgnoresInvertColors
      className="items-center gap-2.5 bg-barcodeBackground px-2 pb-4 pt-6"
    >
      <View className="w-full max-w-[340px]">
        <SvgXml xml={xml} width="100%" height={BAR_HEIGHT} preserveAspectRatio="none" />
      </View>
      <Text
        size="heading"
        weight="bold"
        color="barcodeBar"
        isTabular
        className="text-center tracking-[1px]"
      >
        {groupDigits(printedNumber, 4)}
      </Text>
    </View>
  );
}
