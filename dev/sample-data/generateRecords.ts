import {
  type CalendarDate,
  getYear,
  MILLISECONDS_PER_DAY,
  toUtcMidnight,
} from '../../src/dates/calendarDate';
import { toTimestamp } from '../../src/dates/timestamp';
import type { Patient } from '../../src/records/patient';
import type { RecordSet } from '../../src/records/recordSet';
import { MISSED_VISIT_PREFIXES, type VisitNote } from '../../src/records/visitNote';
import { type Condition, CONDITIONS, GENERAL_SENTENCES } from './conditions';
import {
  createClinicCalendar,
  pickFollowUpDates,
  type FollowUpScenario,
  SCENARIOS,
} from './followUpDates';
import { getName } from './names';
import { createRandom, getCyclicItem, type Random } from './random';

export interface GeneratorOptions {
  today: CalendarDate;
  seed?: number;
  /** Defaults to the sample clinic's 120. */
  patientCount?: number;
  /**
   * Selects benchmark data: this many notes for each patient, with texts of varied length, and
   * names and texts in several scripts. By default each patient has a few short notes.
   */
  notesPerPatient?: number;
  /** The note count of the first patient, for one very long history. */
  firstPatientNoteCount?: number;
}

// Coprime with the scenario count. Spreads each scenario over the patients and the name groups.
const SCENARIO_INDEX_STEP = 47;
const MAX_HISTORY_DAY_COUNT = 10 * 365;
const NOTE_TIME_OF_DAY_MS = 9 * 60 * 60 * 1000;

/** Returns invented records, the same for the same `options`. Runs on Hermes without `Intl`. */
export function generateRecords(options: GeneratorOptions): RecordSet {
  const { today, seed = 1, patientCount = SCENARIOS.length, notesPerPatient } = options;
  const isBenchmarkData = notesPerPatient !== undefined;
  const random = createRandom(seed);
  const calendar = createClinicCalendar(today);
  const patients: Patient[] = [];
  const notes: VisitNote[] = [];

  for (let patientIndex = 0; patientIndex < patientCount; patientIndex++) {
    const id = random.generateId();
    const sex = random.pickItem(['F', 'M'] as const);
    const condition = random.pickItem(CONDITIONS);
    const scenario = getCyclicItem(SCENARIOS, patientIndex * SCENARIO_INDEX_STEP);
    const { nextFollowUp, lastNoteDate } = pickFollowUpDates(scenario, calendar, random);
    const ageYears = random.getInteger(...condition.ageRange);

    const noteCount =
      (patientIndex === 0 ? options.firstPatientNoteCount : undefined) ??
      notesPerPatient ??
      pickNoteCount(condition, scenario, random);
    const updatedAt = toTimestamp(getNoteInstant(lastNoteDate));
    const timestamps = pickNoteTimestamps(lastNoteDate, noteCount, random);

    timestamps.forEach((timestamp, noteIndex) => {
      const text = getNoteText(condition, scenario, noteIndex, noteCount);
      notes.push({
        id: random.generateId(),
        patientId: id,
        visitDate: timestamp.slice(0, 10),
        text: isBenchmarkData ? appendSentences(text, random) : text,
        createdAt: timestamp,
        updatedAt: timestamp,
      });
    });

    patients.push({
      id,
      name: getName(patientIndex, sex, isBenchmarkData),
      fileNumber: `F-${String(40 + patientIndex * 3 + random.getInteger(0, 2)).padStart(4, '0')}`,
      birthYear: getYear(today) - ageYears,
      ageYears,
      sex,
      diagnosis: condition.diagnosis,
      clinicalSummary: condition.clinicalSummary,
      managementPlan: condition.managementPlan,
      status: scenario === 'completed' ? 'completed' : 'active',
      nextFollowUp,
      completedAt: scenario === 'completed' ? updatedAt : null,
      createdAt: timestamps[0] ?? updatedAt,
      updatedAt,
    });
  }
  return { patients, notes };
}

/** A completed patient has the whole course: the first visit, every review and the discharge. */
function pickNoteCount(
  { reviewNotes }: Condition,
  scenario: FollowUpScenario,
  random: Random,
): number {
  if (scenario === 'completed') return reviewNotes.length + 2;
  return random.getInteger(2, reviewNotes.length + 1);
}

function getNoteInstant(visitDate: CalendarDate): number {
  return toUtcMidnight(visitDate) + NOTE_TIME_OF_DAY_MS;
}

/** Returns the oldest first. Notes are whole weeks apart, unless there are too many for that. */
function pickNoteTimestamps(lastNoteDate: CalendarDate, noteCount: number, random: Random) {
  const intervalDayCount = Math.min(
    7 * random.pickItem([4, 6, 8, 12]),
    Math.ceil(MAX_HISTORY_DAY_COUNT / Math.max(1, noteCount)),
  );
  const lastInstant = getNoteInstant(lastNoteDate);
  return Array.from({ length: noteCount }, (_, noteIndex) => {
    const dayCountBeforeLast = (noteCount - 1 - noteIndex) * intervalDayCount;
    return toTimestamp(lastInstant - dayCountBeforeLast * MILLISECONDS_PER_DAY);
  });
}

function getNoteText(
  condition: Condition,
  scenario: FollowUpScenario,
  noteIndex: number,
  noteCount: number,
): string {
  const isLastNote = noteIndex === noteCount - 1;
  if (isLastNote && scenario === 'completed') return condition.dischargeNote;
  if (isLastNote && scenario === 'rebookedAfterMissedVisit') return MISSED_VISIT_PREFIXES.en;
  if (noteIndex === 0) return condition.firstVisitNote;
  return getCyclicItem(condition.reviewNotes, noteIndex - 1);
}

/** Most notes gain a few sentences, and one in 20 gains several paragraphs' worth. */
function appendSentences(text: string, random: Random): string {
  const isLongNote = random.getInteger(1, 20) === 1;
  const sentenceCount = isLongNote ? random.getInteger(20, 50) : random.getInteger(0, 7);
  if (sentenceCount === 0) return text;

  const sentences = random.pickItem(GENERAL_SENTENCES);
  return `${text}\n${Array.from({ length: sentenceCount }, () => random.pickItem(sentences)).join(' ')}`;
}
