import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

const CARD_CLASS = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }) {
  return <View className={`${CARD_CLASS} p-4 ${className}`}>{children}</View>;
}

/** Stands in for a list without rows. */
export function EmptyCard({ text }: { text: string }) {
  return (
    <Card>
      <Text color="textSecondary" className="py-2 text-center">
        {text}
      </Text>
    </Card>
  );
}

/** A card whose children are rows with a divider between them. */
export function CardGroup({ children }: { children: ReactNode }) {
  return (
    <View className={CARD_CLASS}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index > 0 ? 'border-t border-border' : ''}>
          {child}
        </View>
      ))}
    </View>
  );
}

export interface CardRowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface CardRowProps extends CardRowPosition {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** One row of a virtualized list. Adjacent rows together look like a `CardGroup`. */
export function CardRow({ isFirst, isLast, accessibilityLabel, onPress, children }: CardRowProps) {
  const cornerClass = `${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`border-x border-t border-border bg-surface px-4 py-3 active:bg-neutralSubtle ${cornerClass}`}
    >
      {children}
    </Pressable>
  );
}
