import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useEffect } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { useObservable } from '../state/useObservable';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Screen, useBottomPadding } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { hideToast } from '../ui/toast';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useDraftStore } from './DraftStoreContext';
import type { SaveStatus } from './useEditorForm';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  saveStatus: SaveStatus;
  onSave: () => void;
  onCancel: () => void;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of both editors. Save stays in the header, and the fields scroll clear of the keyboard. */
export function EditorScreen(props: EditorScreenProps) {
  const { title, subtitle, isDirty, saveStatus, onSave, onCancel, scrollRef, children } = props;
  const isSaving = saveStatus === 'saving';
  const hasSaveFailed = saveStatus === 'failed';
  const strings = useStrings().common;
  const paddingBottom = useBottomPadding();
  useAnnouncement(hasSaveFailed ? strings.couldNotSave : undefined);

  // A toast would cover the fields, and its Undo would change the record under the form.
  useEffect(hideToast, []);

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-5 py-2">
        <TextButton label={strings.cancel} textVariant="subheading" onPress={onCancel} />
        <View className="flex-1">
          <Text
            role="heading"
            aria-level={1}
            variant="subheading"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </Text>
          {subtitle && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              numberOfLines={2}
              className="text-center"
            >
              {subtitle}
            </Text>
          )}
        </View>
        <Button label={strings.save} size="small" isBusy={isSaving} onPress={onSave} />
      </View>

      {hasSaveFailed && (
        <View role="alert" className="px-5 pb-2">
          <Notice
            icon={CircleAlert}
            tone="danger"
            text={strings.couldNotSave}
            detail={strings.formKept}
          />
        </View>
      )}

      {/* An edge-to-edge Android window does not resize for the keyboard. iOS adjusts the insets. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        className="flex-1"
      >
        <ScrollView
          ref={scrollRef}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
        >
          {/* A change made during a save would not be part of it. */}
          <View
            className="gap-3.5 px-5 pt-1"
            style={{ paddingBottom, pointerEvents: isSaving ? 'none' : 'auto' }}
          >
            {children}
            {isDirty && <DraftStatus />}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

function DraftStatus() {
  const strings = useStrings().drafts;
  const writeStatus = useObservable(useDraftStore().writeStatus);

  if (writeStatus === 'failed') return <FieldMessage tone="warning" text={strings.notKept} />;
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon icon={Check} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" className="shrink">
        {strings.kept}
      </Text>
    </View>
  );
}
