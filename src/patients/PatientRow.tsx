import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { getDaysBetween } from '../dates/calendarDate';
import { useToday } from '../device/TodayContext';
import { DATE_COLORS, getBadgeLabel, StatusBadge } from '../follow-up/StatusBadge';
import { joinParts, joinSpokenParts, toDuration } from '../i18n/formatting';
import { useDateFormatter, useStrings } from '../i18n/I18nContext';
import { getFollowUpStatus, getFollowUpWarnings } from '../records/followUp';
import type { PatientEntry } from '../records/patientEntry';
import { CardRow, type CardRowPosition } from '../ui/Card';
import { routes } from '../ui/routes';
import { Text } from '../ui/Text';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { formatAge, getInitials } from './patientText';

export const PatientRow = memo(function PatientRow({
  entry,
  ...position
}: { entry: PatientEntry } & CardRowPosition) {
  const { patient } = entry;
  const isNarrow = useIsNarrowScreen();
  const { status, detailText, dateText, visitText, isVisitWarning, accessibilityLabel } =
    useRowContent(entry);

  return (
    <CardRow
      {...position}
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.navigate(routes.patient(patient.id))}
    >
      <View className="flex-row gap-3">
        {!isNarrow && (
          <View className="size-10 items-center justify-center rounded-full bg-primarySubtle">
            <Text variant="label" color="primary" maxFontSizeMultiplier={1.2}>
              {getInitials(patient.name)}
            </Text>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Text variant="subheading" numberOfLines={3} className="min-w-0 shrink text-left">
              {patient.name}
            </Text>
            <StatusBadge status={status} />
          </View>
          {detailText !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2} className="text-left">
              {detailText}
            </Text>
          )}
          <View className="flex-row flex-wrap justify-between gap-x-3 pt-0.5">
            <Text variant="label" color={DATE_COLORS[status]} className="shrink">
              {dateText}
            </Text>
            <Text
              variant={isVisitWarning ? 'label' : 'caption'}
              color={isVisitWarning ? 'warning' : 'textSecondary'}
              className="shrink"
            >
              {visitText}
            </Text>
          </View>
        </View>
      </View>
    </CardRow>
  );
});

function useRowContent({ patient, lastVisitDate }: PatientEntry) {
  const strings = useStrings();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { nextFollowUp, sex } = patient;

  const status = getFollowUpStatus(patient, today);
  const isVisitWarning =
    getFollowUpWarnings(patient, lastVisitDate).seenWithoutRebookingOn !== null;

  const age = formatAge(patient, today);
  // Without the sex beside it, a bare number would not read as an age.
  const ageAndSex = sex
    ? [age, strings.patient.shortSexes[sex]].filter(Boolean).join(' ')
    : age && strings.patient.age(age);
  const detailText = joinParts([patient.fileNumber, ageAndSex, patient.diagnosis]);

  const dateText = nextFollowUp
    ? joinParts([
        formatDate(nextFollowUp, 'weekday'),
        status === 'overdue' &&
          strings.patient.timeAgo(toDuration(getDaysBetween(nextFollowUp, today))),
      ])
    : strings.followUp.noDate;

  const describeVisit = isVisitWarning
    ? strings.followUp.seenWithoutRebooking
    : strings.patient.lastVisit;
  const visitText = lastVisitDate
    ? describeVisit(formatDate(lastVisitDate, 'short'))
    : strings.patient.noVisits;

  const accessibilityLabel = joinSpokenParts([
    patient.name,
    patient.fileNumber,
    getBadgeLabel(status, strings),
    age && strings.patient.age(age),
    sex && strings.patient.sexes[sex],
    patient.diagnosis,
    nextFollowUp
      ? `${strings.patient.fields.nextFollowUp} ${formatDate(nextFollowUp, 'long')}`
      : dateText,
    visitText,
  ]);

  return { status, detailText, dateText, visitText, isVisitWarning, accessibilityLabel };
}
