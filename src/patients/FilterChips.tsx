import { Pressable, ScrollView, View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import type { FilteredEntries, PatientFilter } from '../records/filters';
import { Text } from '../ui/Text';
import { getKeys } from '../utilities/getKeys';

interface FilterChipsProps {
  matches: FilteredEntries;
  filter: PatientFilter;
  onSelect: (filter: PatientFilter) => void;
}

export function FilterChips({ matches, filter, onSelect }: FilterChipsProps) {
  const { list, common } = useStrings();
  const selectedChip = filter === 'noDate' ? 'active' : filter;

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-5"
      >
        <View role="radiogroup" aria-label={list.filter} className="grow flex-row gap-1.5">
          {getKeys(list.filters).map((chip) => {
            const count = matches[chip].length;
            const isSelected = chip === selectedChip;
            const countColor = chip === 'overdue' && count > 0 ? 'danger' : 'textPrimary';

            return (
              <Pressable
                key={chip}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${list.filters[chip]}, ${common.formatCount(count)}`}
                onPress={() => onSelect(chip)}
                className={`min-h-[54px] min-w-11 grow items-center justify-center rounded-tile border px-1.5 py-1.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
              >
                <Text
                  variant="subheading"
                  color={isSelected ? 'textInverse' : countColor}
                  maxFontSizeMultiplier={1.4}
                >
                  {common.formatCount(count)}
                </Text>
                <Text
                  variant="smallLabel"
                  color={isSelected ? 'textInverse' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {list.filters[chip]}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
