import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { historyApi } from '@/store/endpoints/history';

interface ExportMonthButtonProps {
  /** `YYYY-MM` */
  month: string;
  monthName: string;
}

/** Hands the month's receipts to the share sheet as a CSV file. */
export function ExportMonthButton({ month, monthName }: ExportMonthButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { sharing } = useServices();
  const [exportReceipts] = historyApi.useExportReceiptsMutation();
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');
  const isExporting = status === 'exporting';

  async function exportMonth(): Promise<void> {
    setStatus('exporting');
    try {
      const content = await exportReceipts({ month, language }).unwrap();
      await sharing.shareFile({
        name: `gadeuk-receipts-${month}.csv`,
        mimeType: 'text/csv',
        content,
      });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('receipt.history.exportLabel', { month: monthName })}
        aria-busy={isExporting}
        disabled={isExporting}
        onPress={exportMonth}
        className="-my-2.5 min-h-11 flex-row items-center gap-1"
      >
        {isExporting ? (
          <ActivityIndicator color={colors.textMuted} />
        ) : (
          <Icon name="download-outline" size={18} color="textMuted" />
        )}
        <Text size="caption" weight="semibold" color="textMuted">
          {t('receipt.history.export')}
        </Text>
      </Touchable>
      {status === 'failed' && (
        <View className="w-full pt-1">
          <FieldError message={t('receipt.history.exportFailed')} />
        </View>
      )}
    </>
  );
}
