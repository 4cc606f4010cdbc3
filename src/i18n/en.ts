import { MISSED_VISIT_PREFIXES } from '../records/visitNote';
import { type Duration, groupDigits } from './formatting';

const formatCount = (count: number) => groupDigits(count, ',');

const pluralize = (count: number, singular: string, plural = `${singular}s`) =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`;

const formatDuration = ({ count, unit }: Duration) => pluralize(count, unit);

function formatShortDuration({ count, unit }: Duration) {
  const shortUnits = { week: 'wk', month: 'mo', year: 'yr' };
  return unit === 'day' ? pluralize(count, unit) : `${count} ${shortUnits[unit]}`;
}

/** Leaves out a count of zero, unless both are zero. */
function formatRecordCounts(patientCount: number, noteCount: number) {
  const patients = pluralize(patientCount, 'patient');
  const notes = pluralize(noteCount, 'note');
  if (noteCount === 0) return patients;
  return patientCount === 0 ? notes : `${patients} and ${notes}`;
}

function formatDaysAgo(dayCount: number) {
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${pluralize(dayCount, 'day')} ago`;
}

export const en = {
  common: {
    appName: 'Revisit',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    loading: 'Loading',
    notNow: 'Not now',
    save: 'Save',
    today: 'Today',
    tryAgain: 'Try again',
    couldNotSave: 'Could not save',
    nothingChanged: 'Nothing was changed. The phone may be short of space.',
    formKept: 'Your text is still here. Check that the phone has free space, then save again.',
    keepOpen: 'Keep Revisit open until this finishes.',
    formatCount,
    formatRecordCounts,
    tooLong: (excessCount: number) => `Too long by ${pluralize(excessCount, 'character')}.`,
  },

  onboarding: {
    title: 'Know who is due,\nand who is overdue.',
    personalToolTitle: 'A personal tool',
    personalToolText: 'Revisit is not a medical record or a source of medical advice.',
    privacyTitle: 'Data stays on this phone',
    privacyText: 'No account, no network. Export a backup in case the phone is lost.',
    responsibilityTitle: 'Your responsibility',
    responsibilityText: 'Follow your local privacy, documentation and data-protection rules.',
    accept: 'I understand',
  },

  patient: {
    fields: {
      name: 'Name',
      fileNumber: 'File number',
      birthYear: 'Birth year',
      ageYears: 'Age',
      sex: 'Sex',
      diagnosis: 'Diagnosis',
      clinicalSummary: 'Clinical summary',
      managementPlan: 'Management plan',
      status: 'Status',
      nextFollowUp: 'Next follow-up',
    },
    sexes: { F: 'Female', M: 'Male', Other: 'Other' },
    shortSexes: { F: 'F', M: 'M', Other: 'Other' },
    badges: { completed: 'Completed', overdue: 'Overdue', upcoming: 'Due soon', active: 'Active' },
    age: (age: string) => `age ${age}`,
    lastVisit: (date: string) => `Last visit ${date}`,
    noVisits: 'No visits yet',
    timeAgo: (duration: Duration) => `${formatShortDuration(duration)} ago`,
    missingTitle: 'This record no longer exists',
    missingText: 'It was deleted, or replaced by an import.',
    backToList: 'Back to patients',
  },

  list: {
    title: 'Patients',
    addPatient: 'Add patient',
    search: 'Search patients',
    searchPlaceholder: 'Name, file number or diagnosis',
    clearSearch: 'Clear search',
    filter: 'Filter',
    filters: {
      all: 'All',
      active: 'Active',
      upcoming: 'Upcoming',
      overdue: 'Overdue',
      completed: 'Completed',
    },
    beforeToday: 'Before today',
    emptyTitle: 'No patients yet — add your first case',
    emptyText: 'Revisit will show you who is due and who is overdue.',
    restoreBackup: 'Restore a backup',
    noMatchesTitle: 'No matching patients',
    noSearchMatchesText: 'Check the spelling, or search by file number or diagnosis.',
    noFilterMatchesText: 'Nobody is in this group at the moment.',
    clearFilters: 'Clear filters',
    addNamed: (name: string) => `Add “${name}”`,
    moreMatches: (count: number, filter: string) => `${formatCount(count)} more in ${filter}`,
    noDateNotice: (count: number) =>
      `${pluralize(count, 'active patient has', 'active patients have')} no follow-up date`,
    showingNoDate: 'Showing only patients without a date',
    showAllActive: 'Show all active patients',
  },

  detail: {
    markCompleted: 'Mark completed',
    reopen: 'Reopen',
    notRecorded: 'Not recorded',
    showAll: 'Show all',
    showLess: 'Show less',
    visitNotes: 'Visit notes',
    noNotes: 'No visit notes yet',
    addNote: 'Add visit note',
    overdueBy: (duration: Duration) => `${formatDuration(duration)} overdue`,
    dueIn: (duration: Duration) => `In ${formatDuration(duration)}`,
    completedOn: (date: string) => `Treatment completed ${date}`,
  },

  patientForm: {
    addTitle: 'Add patient',
    editTitle: 'Edit patient',
    name: 'Name (required)',
    ageOrBirthYear: 'Age or birth year',
    summaryPlaceholder: 'History, findings, results',
    planPlaceholder: 'Treatment and what to check next',
    nameRequired: 'Enter the patient’s name.',
    invalidAge: (maxAge: number) => `Enter an age in whole years, from 0 to ${maxAge}.`,
    invalidBirthYear: (minYear: number, maxYear: number) =>
      `Enter a year from ${minYear} to ${maxYear}.`,
    sameFileNumber: (name: string) => `${name} already has this file number.`,
    sameName: (patient: string) => `You already have a patient with this name: ${patient}.`,
    deletePatient: 'Delete patient',
    deleteTitle: 'Delete this patient?',
    deleteText: (noteCount: number) =>
      noteCount === 0
        ? 'The patient will be removed from this phone. This cannot be undone.'
        : `The patient and ${pluralize(noteCount, 'visit note')} will be removed from this phone. This cannot be undone.`,
    deleted: 'Patient deleted',
  },

  note: {
    title: 'Visit note',
    fields: { visitDate: 'Visit date', text: 'Note' },
    textPlaceholder: 'What you found, and what you decided',
    textRequired: 'Write the note before saving.',
    visitDateTooLate: 'The visit date cannot be later than tomorrow.',
    todayDate: (date: string) => `Today, ${date}`,
    setFollowUpTo: 'Set next follow-up to',
    notRebooked: (date: string) => `Not rebooked: ${date} is still the follow-up date.`,
    context: 'Plan and last note',
    lastNote: (date: string) => `Last note, ${date}`,
    missed: 'Missed',
    missedVisitText: MISSED_VISIT_PREFIXES.en,
    deleteNote: 'Delete note',
    deleteTitle: 'Delete this note?',
    deleteText: (date: string) => `The note of ${date} will be removed. This cannot be undone.`,
    deleted: 'Note deleted',
  },

  followUp: {
    setNext: 'Set next follow-up',
    noDate: 'No follow-up date',
    seenWithoutRebooking: (date: string) => `Seen ${date}, no new date`,
    currentDate: (date: string) => `now ${date}`,
    formatInterval: formatDuration,
    formatShortInterval: formatShortDuration,
    date: 'Date',
    pickDate: 'Pick a date',
    openCalendar: 'On the calendar',
    clearDate: 'Clear date',
    dueCount: (count: number) => `${formatCount(count)} due`,
    othersDue: (count: number) =>
      count === 0 ? 'No others due that day' : `${pluralize(count, 'other')} due that day`,
    replaces: (date: string) => `replaces ${date}`,
    clearDateWarning: (date: string) => `The follow-up of ${date} is cleared when you save.`,
    recordMissed: (date: string) => `Record ${date} as missed`,
    dateIgnored: 'Treatment is completed, so this date will be ignored unless you reopen.',
    reopenPatient: 'Reopen this patient',
    dateSet: (date: string) => `Follow-up set to ${date}`,
    dateCleared: 'Follow-up date cleared',
    markedCompleted: 'Marked completed',
    reopened: 'Reopened',
    undo: 'Undo',
    undone: 'Change undone',
    notUndone: (count: number) =>
      `${pluralize(count, 'patient was', 'patients were')} changed since, and kept the newer change.`,
    nothingUndone: 'Nothing to undo',
  },

  schedule: {
    title: 'Schedule',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    nobodyDue: 'Nobody is due on this day.',
    moveDay: 'Move this day',
    chooseTarget: (count: number, date: string) =>
      `Tap the new day for the ${pluralize(count, 'patient')} due ${date}`,
    moveTitle: (count: number) => `Move ${pluralize(count, 'patient')}?`,
    moveText: (sourceDate: string, targetDate: string) => `From ${sourceDate} to ${targetDate}.`,
    targetInPast: 'That day has passed, so they will be overdue.',
    move: 'Move',
    moved: (count: number, date: string) => `${pluralize(count, 'patient')} moved to ${date}`,
  },

  drafts: {
    kept: 'Draft kept on this phone',
    notKept: 'The draft could not be stored. Keep the app open.',
    unfinishedNote: (name: string) => `Unfinished note for ${name}`,
    unfinishedEdit: (name: string) => `Unfinished changes to ${name}`,
    unfinishedPatient: (name: string) =>
      name === '' ? 'Unfinished new patient' : `Unfinished new patient ${name}`,
    resume: 'Resume',
    discard: 'Discard',
    discardTitle: 'Discard changes?',
    discardText: 'What you entered has not been saved.',
    keepEditing: 'Keep editing',
  },

  lock: {
    title: 'Revisit is locked',
    text: 'Unlock to see your patients.',
    failedText: 'That did not work. Try again, or use your passcode.',
    unlock: 'Unlock',
    unlockPrompt: 'Unlock Revisit',
    changePrompt: 'Confirm that it is you',
    noCredentialTitle: 'This phone has no screen lock',
    noCredentialText:
      'The app lock needs a passcode, face or fingerprint. Set one in the phone’s settings, then turn the lock on in Revisit.',
    switchedOff: 'App lock was switched off',
    notChanged: 'App lock was not changed',
    notConfirmed: 'The phone could not confirm that it is you.',
    offerTitle: 'Lock Revisit?',
    offerText: 'Your patients are on this phone now. The app lock keeps other people out.',
    turnOn: 'Turn on app lock',
  },

  settings: {
    title: 'Settings',
    privacyAndData: 'Privacy and data',
    appLock: 'App lock',
    appLockOn: 'Locks after 1 minute away',
    appLockOff: 'Face, fingerprint or passcode',
    preferences: 'Preferences',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', en: 'English', fr: 'Français' },
    about: 'About',
    disclaimer:
      'Revisit is a personal organizing tool. It does not replace an official medical record, medical advice, diagnosis or treatment decisions. Your data stays on this phone, and we collect none. You are responsible for following local privacy, documentation and data-protection rules.',
  },

  backup: {
    title: 'Backup',
    intro:
      'Your patients exist only on this phone. Keep a backup somewhere else in case it is lost.',
    patientsUnit: (count: number): string => (count === 1 ? 'patient' : 'patients'),
    notesUnit: (count: number): string => (count === 1 ? 'visit note' : 'visit notes'),
    neverExported: 'No export yet',
    lastExport: (dayCount: number) => `Last export ${formatDaysAgo(dayCount)}`,
    changedSince: 'You have made changes since.',
    notConfirmed: 'You have not confirmed that it was saved.',
    upToDate: 'Nothing has changed since.',
    export: 'Export',
    exportText: 'Share a backup file',
    import: 'Import',
    importText: 'Restore from a backup file',
    notEncrypted: 'Backup files are not encrypted. Anyone who has the file can read it.',
    warningTitle: 'This file is not encrypted',
    warningText:
      'Anyone who has it can read your patients and notes. Save it only where your data-protection rules allow.',
    createFile: 'Create backup file',
    exporting: 'Creating the backup file',
    exported: 'Backup file created',
    exportedPartial: 'Partial backup file created',
    exportFailed: 'Could not create the backup file',
    tooLargeTitle: 'This backup is too large to import',
    tooLargeText: (megabytes: number) =>
      `The file is complete, but Revisit imports files of up to ${megabytes} MB. Keep the file, and keep your records on this phone.`,
    savedQuestion: 'Did you save the file somewhere safe?',
    savedQuestionText:
      'Revisit cannot see where it went. A backup counts once it is off this phone.',
    savedYes: 'Yes, it is saved',
    savedNo: 'Not yet',
    reminder: 'Some changes have had no backup for a week or more',
    backUpNow: 'Back up',
    later: 'Later',
  },

  import: {
    title: 'Import backup',
    checking: 'Checking the file',
    comparing: 'Comparing with this phone',
    importing: 'Importing',
    exportedAt: (dateTime: string) => `Exported ${dateTime}`,
    chooseMode: 'How should it be imported?',
    modes: { merge: 'Merge', replace: 'Replace all' },
    modeTexts: {
      merge:
        'Keeps what is on this phone. Where both have a record, the newer one wins. Records deleted since the export come back.',
      replace: 'This phone will hold exactly what is in the file. Unfinished drafts are removed.',
    },
    changes: {
      added: (records: string) => `Adds ${records}`,
      updated: (records: string) => `Updates ${records}`,
      removed: (records: string) => `Removes ${records}`,
      skipped: (records: string) => `Skips older versions of ${records}`,
    },
    orphans: (count: number) => `Skips ${pluralize(count, 'note')} without a patient`,
    duplicates: (count: number) =>
      `${pluralize(count, 'record is', 'records are')} repeated in the file. The newer version is used.`,
    noChanges: 'Changes nothing',
    showAffectedPatients: 'See who changes',
    affectedPatientsTitle: 'Who changes',
    changeTypes: {
      added: 'Added',
      updated: 'Updated',
      removed: 'Removed',
      notesChanged: 'Notes change',
      skipped: 'Skipped',
    },
    exportFirst: 'Export current data first',
    chooseFirst: 'Choose how to import',
    confirmTitles: { merge: 'Merge this backup?', replace: 'Replace everything on this phone?' },
    cannotBeUndone: 'This cannot be undone.',
    imported: 'Backup imported',
    results: {
      added: (records: string) => `${records} added`,
      updated: (records: string) => `${records} updated`,
      skipped: (records: string) => `${records} skipped`,
    },
    nothingAdded: 'The file held nothing new.',
    unfinished: 'Unfinished import of a backup',
    couldNotOpen: 'Could not open the file',
    invalid: 'Backup file is not valid',
    dataUnchanged: 'Nothing on this phone was changed.',
    chooseAnother: 'Choose another file',
    chooseFile: 'Choose a file',
    noFileTitle: 'No file chosen',
    causes: {
      unreadable: 'The file could not be read.',
      empty: 'The file is empty.',
      notUtf8: 'The file is not UTF-8 text, or it is damaged.',
      notJson: 'The file is not JSON, or it was cut short.',
      notBackup: 'The file is not a Revisit backup.',
      newerVersion: 'It was made by a newer version of Revisit. Update the app first.',
    },
    tooLarge: (megabytes: number) => `The file is over the ${megabytes} MB limit.`,
    invalidField: (field: string) => `“${field}” is missing or not valid.`,
    recordNames: {
      patient: (recordNumber: number) => `Patient ${formatCount(recordNumber)}`,
      note: (recordNumber: number) => `Note ${formatCount(recordNumber)}`,
    },
    invalidRecord: (record: string, field: string | null) =>
      field === null
        ? `${record} is not a record.`
        : `${record}: “${field}” is missing or not valid.`,
  },

  recovery: {
    title: 'Some data cannot be read',
    restartAdvice:
      'First close Revisit completely and open it again. That often clears the problem. Nothing has been changed or removed.',
    searching: 'Looking for readable records',
    searchFailed: 'The phone’s storage is not responding.',
    readable: 'Can still be read',
    nothingReadable:
      'No records can be read. This also happens on a new phone, because its system backup leaves patients out. You can import a Revisit backup next.',
    exportReadable: 'Export readable records',
    partialNote: 'An export of these records is partial, and does not count as a backup.',
    keep: 'Keep readable records',
    continueWithoutRecords: 'Continue without records',
    keepTitle: 'Keep only what can be read?',
    keepText: (records: string) =>
      `Revisit will continue with ${records}. Anything unreadable will be removed for good, so close and reopen the app first if you have not.`,
    keepConfirm: 'Keep records',
    importTitle: 'Restore the rest from a backup?',
    importText: 'Merging a backup adds what is missing and keeps your newer changes.',
    importBackup: 'Import a backup',
    newerTitle: 'Update Revisit to continue',
    newerText:
      'Your records were saved by a newer version of the app. They have not been changed, and will open once you update.',
    errorTitle: 'Something went wrong',
    errorText: 'This screen could not be shown. Your saved patients and notes are not affected.',
  },
};

export type Strings = typeof en;
