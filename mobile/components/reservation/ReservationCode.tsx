import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { type ColorName, TEXT_SIZES } from '@/constants/theme';
import { useFittedTextSize } from '@/hooks/useFittedTextSize';
import { groupDigits } from '@/utils/format';

/** Six of the display font's widest digit, and a space. */
const CODE_WIDTH_IN_EM = 4.3;

interface ReservationCodeProps {
  code: string;
  color: ColorName;
  maxFontSize?: number;
  reservedWidth: number;
}

export function ReservationCode({
  code,
  color,
  maxFontSize = TEXT_SIZES.code.fontSize,
  reservedWidth,
}: ReservationCodeProps): ReactNode {
  const { t } = useTranslation();
  const textSize = useFittedTextSize({ maxFontSize, widthInEm: CODE_WIDTH_IN_EM, reservedWidth });
  return (
    <Text
      aria-label={t('reservation.codeLabel', { digits: groupDigits(code, 1) })}
      weight="display"
      color={color}
      allowFontScaling={false}
      style={textSize}
    >
      {groupDigits(code, 3)}
    </Text>
  );
}
