import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { isMissedVisitNote, type VisitNote } from '../records/visitNote';
import { Badge } from '../ui/Badge';
import { CardRow, type CardRowPosition } from '../ui/Card';
import { routes } from '../ui/routes';
import { Text } from '../ui/Text';
import { joinSpokenParts } from '../i18n/formatting';

/** About what the four visible lines hold. A screen reader reads this much of the note. */
const SPOKEN_TEXT_LENGTH = 200;

export const NoteRow = memo(function NoteRow({
  note,
  ...position
}: { note: VisitNote } & CardRowPosition) {
  const strings = useStrings().note;
  const dateText = useDateFormatter().formatDate(note.visitDate, 'weekday');
  const spokenText = note.text.slice(0, SPOKEN_TEXT_LENGTH);
  const isMissed = isMissedVisitNote(note);

  return (
    <CardRow
      {...position}
      accessibilityLabel={joinSpokenParts([dateText, isMissed && strings.missed, spokenText])}
      onPress={() => router.navigate(routes.note(note.patientId, note.id))}
    >
      <View className="min-h-[22px] flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {dateText}
        </Text>
        {isMissed && <Badge label={strings.missed} tone="warning" />}
      </View>
      <Text color="textSecondary" numberOfLines={4}>
        {note.text}
      </Text>
    </CardRow>
  );
});
