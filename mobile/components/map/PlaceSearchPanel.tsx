import { MAX_PLACE_QUERY_LENGTH, type Place } from '@gadeuk/contracts/places';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';
import { ConnectionBanner } from '@/components/ui/ConnectionBanner';
import { IconButton } from '@/components/ui/IconButton';
import { FormScrollView, Screen } from '@/components/ui/Screen';
import { TextInput } from '@/components/ui/TextInput';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { PlaceSuggestions } from './PlaceSuggestions';
import { RecentPlaces } from './RecentPlaces';

const DEBOUNCE_MS = 200;

interface PlaceSearchPanelProps {
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlaceSearchPanel({ onSelect, onClose }: PlaceSearchPanelProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const [query, setQuery] = useState({ text: '', isSubmitted: false });
  const scheduleQuery = useDebouncedCallback(setQuery, DEBOUNCE_MS);
  useAndroidBackButton(useIsFocused(), onClose);

  function changeText(text: string): void {
    setTypedText(text);
    scheduleQuery({ text: text.trim(), isSubmitted: false });
    // Neither a cleared field nor a withdrawn submit waits for the debounce.
    if (text === '' || query.isSubmitted) scheduleQuery.flush();
  }

  function submitText(): void {
    scheduleQuery.cancel();
    setQuery({ text: typedText.trim(), isSubmitted: true });
  }

  return (
    <Screen>
      <View
        className="mx-5 flex-row items-center rounded-full border border-text bg-surface px-1"
        style={{ marginTop: top + 8 }}
      >
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onClose()} />
        <TextInput
          autoFocus
          aria-label={t('map.search.placeholder')}
          placeholder={t('map.search.placeholder')}
          value={typedText}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          maxLength={MAX_PLACE_QUERY_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          className="min-h-[50px] min-w-0 flex-1"
        />
        {typedText !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('map.search.clear')}
            onPress={() => changeText('')}
          />
        )}
      </View>
      <FormScrollView>
        <ConnectionBanner />
        {/* The wrapper keeps an empty state at the top, where the keyboard does not cover it. */}
        <View className="gap-3">
          {query.text === '' ? (
            <RecentPlaces onSelect={onSelect} />
          ) : (
            <PlaceSuggestions {...query} onSelect={onSelect} />
          )}
        </View>
      </FormScrollView>
    </Screen>
  );
}
