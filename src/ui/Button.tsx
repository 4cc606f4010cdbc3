import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

const VARIANTS = {
  primary: { color: 'textInverse', className: 'border-primary bg-primary' },
  secondary: { color: 'textPrimary', className: 'border-border bg-surface' },
  danger: { color: 'textInverse', className: 'border-danger bg-danger' },
  dangerOutline: { color: 'danger', className: 'border-border bg-surface' },
  disabled: { color: 'textSecondary', className: 'border-neutralSubtle bg-neutralSubtle' },
} satisfies Record<string, { color: ColorName; className: string }>;

const SIZES = {
  large: { textVariant: 'subheading', iconSize: 20, className: 'min-h-[54px] gap-2 px-5' },
  small: { textVariant: 'label', iconSize: 16, className: 'min-h-11 gap-1.5 px-4' },
  compact: { textVariant: 'label', iconSize: 16, className: 'min-h-11 gap-1.5 px-2' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  /** `compact` is `small` with less padding, for buttons that share a row. */
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  isBusy?: boolean;
  maxFontScale?: number;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, isDisabled = false, isBusy = false, className = '' } = props;
  const { palette } = useTheme();
  const variant = VARIANTS[isDisabled ? 'disabled' : (props.variant ?? 'primary')];
  const size = SIZES[props.size ?? 'large'];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center rounded-sheet border py-2 active:opacity-70 ${size.className} ${variant.className} ${className}`}
    >
      {icon && !isBusy && <Icon icon={icon} color={variant.color} size={size.iconSize} />}
      {isBusy && <ActivityIndicator aria-hidden color={palette[variant.color]} />}
      <Text
        variant={size.textVariant}
        color={variant.color}
        maxFontSizeMultiplier={props.maxFontScale}
        numberOfLines={2}
        className="min-w-0 shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
