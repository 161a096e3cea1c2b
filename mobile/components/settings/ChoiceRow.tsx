import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, RadioRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/utils/haptics';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  description?: string;
  /** The row's value while no option is selected. */
  placeholder?: string;
  options: { value: Value; label: string; leading?: ReactNode }[];
  selectedValue: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** A setting's row, and the sheet in which one of its options is chosen. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  description,
  placeholder,
  options,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    playHaptic('selection');
    setIsOpen(false);
    if (value !== selectedValue) onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {description !== undefined && <Text color="textMuted">{description}</Text>}
        <View role="radiogroup">
          <CardList>
            {options.map(({ value, label, leading }) => (
              <RadioRow
                key={value}
                title={label}
                leading={leading}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </CardList>
        </View>
      </Sheet>
    </>
  );
}
