import type { Consents } from '@gadeuk/contracts/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/utils/haptics';

interface ConsentRowProps {
  name: keyof Consents;
  isRequired: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentRow({ name, isRequired, isChecked, onChange }: ConsentRowProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`auth.consents.names.${name}`);
  const requirement = t(isRequired ? 'auth.consents.required' : 'auth.consents.optional');
  return (
    <View className="flex-row items-center">
      <Touchable
        role="checkbox"
        aria-label={`${requirement}, ${title}`}
        aria-checked={isChecked}
        onPress={() => {
          playHaptic('selection');
          onChange(!isChecked);
        }}
        className="min-h-11 flex-1 flex-row items-center gap-3.5 py-1 pl-[19px]"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          color={isChecked ? 'success' : 'textMuted'}
        />
        <Text className="flex-1">
          <Text weight={isRequired ? 'bold' : 'regular'} color={isRequired ? 'text' : 'textMuted'}>
            {requirement}
          </Text>
          {` · ${title}`}
        </Text>
      </Touchable>
      {name !== 'isAge14OrOver' && (
        <Touchable
          aria-label={t('auth.consents.readDocument', { name: title })}
          onPress={() => router.navigate(`/legal/${name}`)}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}
