import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { useToday } from '../device/TodayContext';
import { StatusBadge } from '../follow-up/StatusBadge';
import { joinParts } from '../i18n/formatting';
import { useStrings } from '../i18n/I18nContext';
import { NoteRow } from '../notes/NoteRow';
import { getFollowUpStatus } from '../records/followUp';
import type { PatientEntry } from '../records/patientEntry';
import { useNotes, usePatientEntry } from '../records/RecordStoreContext';
import { Button } from '../ui/Button';
import { CardGroup, EmptyCard } from '../ui/Card';
import { LabeledText } from '../ui/LabeledText';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { CenteredSpinner } from '../ui/Progress';
import { routes } from '../ui/routes';
import { Screen, ScreenFooter, ScreenHeader, ScreenTitle } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { useListProps } from '../ui/useListProps';
import { FollowUpCard } from './FollowUpCard';
import { formatAge } from './patientText';

const TITLE_HEIGHT = 40;

export function PatientScreen() {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const strings = useStrings();
  const entry = usePatientEntry(patientId);
  const notes = useNotes(patientId);
  const listProps = useListProps();
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  if (!entry) return <MissingRecordScreen />;

  return (
    <Screen>
      <ScreenHeader
        title={isTitleHidden ? entry.patient.name : undefined}
        action={
          <Button
            label={strings.common.edit}
            icon={Pencil}
            variant="secondary"
            size="small"
            onPress={() => router.navigate(routes.editPatient(patientId))}
          />
        }
      />
      <FlatList
        {...listProps}
        data={notes}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        keyExtractor={(note) => note.id}
        renderItem={({ item, index }) => (
          <NoteRow note={item} isFirst={index === 0} isLast={index === entry.noteCount - 1} />
        )}
        ListHeaderComponent={<PatientSummary entry={entry} />}
        ListEmptyComponent={
          entry.noteCount === 0 ? <EmptyCard text={strings.detail.noNotes} /> : <CenteredSpinner />
        }
      />
      <ScreenFooter>
        <Button
          label={strings.detail.addNote}
          icon={Plus}
          onPress={() => router.navigate(routes.newNote(patientId))}
        />
      </ScreenFooter>
    </Screen>
  );
}

function PatientSummary({ entry }: { entry: PatientEntry }) {
  const { patient } = entry;
  const strings = useStrings();
  const { fields, sexes } = strings.patient;
  const today = useToday();
  const age = formatAge(patient, today);
  const detailText = joinParts([
    patient.fileNumber,
    age && !patient.sex ? strings.patient.age(age) : age,
    patient.sex && sexes[patient.sex],
  ]);

  return (
    <>
      <View className="gap-3 pt-1">
        <View className="gap-1">
          <ScreenTitle>{patient.name}</ScreenTitle>
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            {detailText !== '' && (
              <Text color="textSecondary" className="min-w-0 shrink text-left">
                {detailText}
              </Text>
            )}
            <StatusBadge status={getFollowUpStatus(patient, today)} />
          </View>
        </View>
        <FollowUpCard entry={entry} />
        <CardGroup>
          <LabeledText label={fields.diagnosis} text={patient.diagnosis} />
          <LabeledText label={fields.clinicalSummary} text={patient.clinicalSummary} />
          <LabeledText label={fields.managementPlan} text={patient.managementPlan} />
        </CardGroup>
      </View>
      <SectionHeading title={strings.detail.visitNotes} count={entry.noteCount} />
    </>
  );
}
