import Check from 'lucide-react-native/icons/check';
import { type ReactNode, type Ref, useEffect } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { useDraftStore } from '../drafts/DraftStoreContext';
import { useStrings } from '../i18n/I18nContext';
import { useObservable } from '../state/useObservable';
import { FieldMessage } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { KeyboardSpacer } from '../ui/KeyboardSpacer';
import { SaveFailureNotice } from '../ui/SaveFailureNotice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { hideToast } from '../ui/toast';
import { useBottomPadding } from '../ui/useBottomPadding';
import { EditorHeader } from './EditorHeader';
import type { SaveStatus } from './useEditorForm';

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  saveStatus: SaveStatus;
  onSave: () => void;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of both editors. Save stays in the header, and the fields scroll clear of the keyboard. */
export function EditorScreen(props: EditorScreenProps) {
  const { title, subtitle, isDirty, saveStatus, onSave, scrollRef, children } = props;
  const isSaving = saveStatus === 'saving';
  const strings = useStrings().common;
  const paddingBottom = useBottomPadding();

  // A toast would cover the fields, and its Undo would change the record under the form.
  useEffect(hideToast, []);

  return (
    <Screen>
      <EditorHeader title={title} subtitle={subtitle} isSaving={isSaving} onSave={onSave} />

      {saveStatus === 'failed' && (
        <View className="px-5 pb-2">
          <SaveFailureNotice detail={strings.formKept} />
        </View>
      )}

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
      {/* An edge-to-edge Android window does not resize for the keyboard. iOS adjusts the insets. */}
      {Platform.OS === 'android' && <KeyboardSpacer />}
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
