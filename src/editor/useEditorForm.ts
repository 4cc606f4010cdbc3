import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldErrors, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { useDeviceServices } from '../device/DeviceServicesContext';
import type { Draft, DraftTarget } from '../drafts/draft';
import { useDraftStore } from '../drafts/DraftStoreContext';
import { useConfirmDiscard } from '../drafts/useConfirmDiscard';
import { useStrings } from '../i18n/I18nContext';
import { getChangedFields } from '../records/versioning';
import { useExclusiveTask } from '../state/useExclusiveTask';
import { routes } from '../ui/routes';

/** It stays `saving` after a successful save, while the editor animates away. */
export type SaveStatus = 'idle' | 'saving' | 'failed';

interface EditorFormOptions<Values> {
  target: DraftTarget;
  /** The values of the saved record, or the defaults of a new one. Read once. */
  initialValues: Values;
  schema: z.ZodType<Values, Values>;
  /** Names the patient in the discard confirmation. */
  getPatientDescription: (values: Values) => string;
  save: (values: Values, editedValues: Partial<Values>) => Promise<void>;
  onInvalid: (errors: FieldErrors) => void;
}

/** What both editors share: restoring and keeping the draft, saving once, and asking before leaving. */
export function useEditorForm<Values extends Draft['values']>(options: EditorFormOptions<Values>) {
  const { target, schema, getPatientDescription, save, onInvalid } = options;
  const { clock } = useDeviceServices();
  const strings = useStrings().drafts;
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const confirmDiscard = useConfirmDiscard();
  // Saving and asking to discard exclude each other.
  const { runTask } = useExclusiveTask();

  const [initialValues] = useState(options.initialValues);
  const [restoredValues] = useState(() => {
    const draft = draftStore.drafts
      .getSnapshot()
      .find(({ recordId }) => recordId === target.recordId);
    return { ...initialValues, ...draft?.values };
  });
  const form = useForm<Values>({
    defaultValues: restoredValues as DefaultValues<Values>,
    resolver: zodResolver(schema),
  });

  const hasEdits = (values: Values) =>
    Object.keys(getChangedFields(initialValues, values)).length > 0;
  const [isDirty, setIsDirty] = useState(() => hasEdits(restoredValues));
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const [exitRoute, setExitRoute] = useState<string | null>(null);

  const updateDraft = useEffectEvent((values: Values) => {
    if (exitRoute !== null) return;
    setIsDirty(hasEdits(values));
    if (!hasEdits(values)) {
      draftStore.discardDraft(target.recordId);
      return;
    }
    // A new record keeps its defaults too: a note resumed tomorrow still has today's visit date.
    const draftValues = target.isNewRecord
      ? { ...values }
      : getChangedFields(initialValues, values);
    draftStore.putDraft({
      ...target,
      values: draftValues as Draft['values'],
      editedAt: clock.now(),
    });
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(values),
      }),
    [form],
  );

  // A quick action can have made the same change since, which leaves a draft without edits.
  const isRestoredUnchanged = !hasEdits(restoredValues);
  useEffect(() => {
    if (isRestoredUnchanged) draftStore.discardDraft(target.recordId);
  }, [isRestoredUnchanged, draftStore, target.recordId]);

  usePreventRemove(isDirty && exitRoute === null, ({ data }) =>
    runTask(async () => {
      const subtitle = getPatientDescription(form.getValues());
      if (await confirmDiscard(target.recordId, subtitle, strings.keepEditing)) {
        navigation.dispatch(data.action);
      }
    }),
  );

  // An effect, because the guard above blocks navigation until a render has switched it off.
  useEffect(() => {
    if (exitRoute !== null) router.dismissTo(exitRoute);
  }, [exitRoute]);

  async function saveValues(values: Values) {
    Keyboard.dismiss();
    setSaveStatus('saving');
    try {
      await save(values, getChangedFields(initialValues, values));
      setExitRoute(routes.patient(target.patientId));
    } catch {
      setSaveStatus('failed');
    }
  }

  return {
    form,
    /** Leaves for `route` without asking. */
    exitTo: setExitRoute,
    screenProps: {
      isDirty,
      saveStatus,
      onSave: () => runTask(form.handleSubmit(saveValues, onInvalid)),
    },
  };
}
