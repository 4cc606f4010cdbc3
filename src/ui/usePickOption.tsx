import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { getKeys } from '../utilities/getKeys';
import { CardGroup } from './Card';
import { Icon } from './Icon';
import { usePresentOverlay } from './OverlayContext';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Returns a function that shows `options` in a sheet, and resolves undefined on dismissal. */
export function usePickOption() {
  const presentOverlay = usePresentOverlay();

  return <Value extends string>(
    title: string,
    options: Record<Value, string>,
    value: NoInfer<Value>,
  ) =>
    presentOverlay<Value>((close) => (
      <Sheet title={title} onClose={() => close()}>
        <View role="radiogroup" aria-label={title}>
          <CardGroup>
            {getKeys(options).map((option) => (
              <Pressable
                key={option}
                role="radio"
                aria-checked={option === value}
                onPress={() => close(option)}
                className="min-h-14 flex-row items-center justify-between px-4 active:bg-neutralSubtle"
              >
                <Text variant="subheading" color={option === value ? 'primary' : 'textPrimary'}>
                  {options[option]}
                </Text>
                {option === value && <Icon icon={Check} color="primary" />}
              </Pressable>
            ))}
          </CardGroup>
        </View>
      </Sheet>
    ));
}
