import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import type { Patient } from '../records/patient';
import { useNotes } from '../records/RecordStoreContext';
import { isMissedVisitNote } from '../records/visitNote';
import { CardGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LabeledText } from '../ui/LabeledText';
import { Text } from '../ui/Text';

/** The management plan and the last attended visit's note other than `noteId`, collapsed at first. */
export function PlanAndLastNote({ patient, noteId }: { patient: Patient; noteId: string }) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const lastNote = useNotes(patient.id)?.find(
    (note) => note.id !== noteId && !isMissedVisitNote(note),
  );

  const previewText = patient.managementPlan || lastNote?.text;
  if (!previewText) return null;

  return (
    <CardGroup>
      <Pressable
        role="button"
        aria-label={strings.note.context}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2.5 px-4 py-2 active:bg-neutralSubtle"
      >
        <Icon icon={ClipboardList} color="primary" size={18} />
        <Text variant="label" color="textSecondary" numberOfLines={1} className="flex-1">
          {strings.note.context}
          {!isExpanded && (
            <Text variant="caption" color="textSecondary">{` · ${previewText}`}</Text>
          )}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Pressable>
      {isExpanded && (
        <LabeledText label={strings.patient.fields.managementPlan} text={patient.managementPlan} />
      )}
      {isExpanded && lastNote && (
        <LabeledText
          label={strings.note.lastNote(formatDate(lastNote.visitDate, 'weekday'))}
          text={lastNote.text}
        />
      )}
    </CardGroup>
  );
}
