import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useTheme } from './theme';
import { BOTTOM_ACTION_CLEARANCE, floatingShadow, OVERLAY_ANIMATION_MS } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useBottomPadding } from './useBottomPadding';

const ICONS = { primary: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const MAX_FONT_SCALE = 1.5;

interface ToastContent {
  title: string;
  detail?: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

/** Shows nothing while the app is locked, because `ToastHost` is then unmounted. */
export function showToast(content: ToastContent): void {
  const hasLongDuration = content.action !== undefined || content.tone !== undefined;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ title, detail, tone = 'primary', action }: ToastContent) {
  useAnnouncement([title, detail].filter(Boolean).join('. '));
  // A shadow does not show on the dark background.
  const borderClass = useTheme().colorScheme === 'dark' ? 'border-inputBorder' : 'border-border';

  return (
    <View className="w-full px-5">
      <View
        role="status"
        className={`min-h-14 flex-row items-center gap-3 rounded-card border bg-surfaceRaised px-4 ${borderClass}`}
        style={{ boxShadow: floatingShadow }}
      >
        <Icon icon={ICONS[tone]} color={tone} size={22} />
        <View className="flex-1 py-3">
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          {detail && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className="text-left"
            >
              {detail}
            </Text>
          )}
        </View>
        {action && (
          <TextButton
            label={action.label}
            textVariant="subheading"
            // The toast's swipe gesture would take any tap that moves by more than 2 points.
            isCancelable={false}
            maxFontScale={MAX_FONT_SCALE}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted. Rendering nothing keeps its text out of the tree.
const TOAST_CONFIG: ToastConfig = {
  success: () => null,
  message: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
};

export function ToastHost() {
  const bottomOffset = useBottomPadding() + BOTTOM_ACTION_CLEARANCE;
  const duration = useReducedMotion() ? 0 : OVERLAY_ANIMATION_MS;

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
