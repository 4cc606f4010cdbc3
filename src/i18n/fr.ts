import { MISSED_VISIT_PREFIXES } from '../records/visitNote';
import type { Strings } from './en';
import { type Duration, groupDigits } from './formatting';

const formatCount = (count: number) => groupDigits(count, '\u00A0');

// French uses the singular for both 0 and 1.
const pluralize = (count: number, singular: string, plural = `${singular}s`) =>
  `${formatCount(count)} ${count < 2 ? singular : plural}`;

function formatDuration({ count, unit }: Duration) {
  const units = { day: 'jour', week: 'semaine', year: 'an' };
  return unit === 'month' ? `${count} mois` : pluralize(count, units[unit]);
}

const formatShortDuration = (duration: Duration) =>
  duration.unit === 'week' ? `${duration.count} sem.` : formatDuration(duration);

function formatRecordCounts(patientCount: number, noteCount: number) {
  const patients = pluralize(patientCount, 'patient');
  const notes = pluralize(noteCount, 'note');
  if (noteCount === 0) return patients;
  return patientCount === 0 ? notes : `${patients} et ${notes}`;
}

function formatDaysAgo(dayCount: number) {
  if (dayCount <= 0) return 'aujourd’hui';
  return dayCount === 1 ? 'hier' : `il y a ${pluralize(dayCount, 'jour')}`;
}

export const fr: Strings = {
  common: {
    appName: 'Revisit',
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    continue: 'Continuer',
    delete: 'Supprimer',
    done: 'OK',
    edit: 'Modifier',
    loading: 'Chargement',
    notNow: 'Pas maintenant',
    save: 'Enregistrer',
    today: 'Aujourd’hui',
    tryAgain: 'Réessayer',
    couldNotSave: 'Enregistrement impossible',
    nothingChanged: 'Rien n’a été modifié. Le téléphone manque peut-être d’espace.',
    formKept: 'Votre texte est conservé. Vérifiez l’espace libre du téléphone, puis réessayez.',
    keepOpen: 'Laissez Revisit ouvert jusqu’à la fin.',
    formatCount,
    formatRecordCounts,
    tooLong: (excessCount) => `${pluralize(excessCount, 'caractère')} de trop.`,
  },

  onboarding: {
    title: 'Sachez qui revoir,\net qui est en retard.',
    personalToolTitle: 'Un outil personnel',
    personalToolText: 'Revisit n’est ni un dossier médical ni une source d’avis médical.',
    privacyTitle: 'Tout reste sur ce téléphone',
    privacyText:
      'Ni compte ni réseau. Exportez une sauvegarde pour ne rien perdre avec le téléphone.',
    responsibilityTitle: 'Votre responsabilité',
    responsibilityText:
      'Respectez les règles locales de confidentialité, de traçabilité et de protection des données.',
    accept: 'J’ai compris',
  },

  patient: {
    fields: {
      name: 'Nom',
      fileNumber: 'Numéro de dossier',
      birthYear: 'Année',
      ageYears: 'Âge',
      sex: 'Sexe',
      diagnosis: 'Diagnostic',
      clinicalSummary: 'Résumé clinique',
      managementPlan: 'Conduite à tenir',
      status: 'Statut',
      nextFollowUp: 'Prochain rendez-vous',
    },
    sexes: { F: 'Femme', M: 'Homme', Other: 'Autre' },
    shortSexes: { F: 'F', M: 'H', Other: 'Autre' },
    badges: { completed: 'Terminé', overdue: 'En retard', upcoming: 'Bientôt', active: 'En cours' },
    age: (age) => `${age} ${/^~?[01]$/.test(age) ? 'an' : 'ans'}`,
    lastVisit: (date) => `Consult. ${date}`,
    noVisits: 'Aucune consult.',
    timeAgo: (duration) => `il y a ${formatShortDuration(duration)}`,
    missingTitle: 'Cette fiche n’existe plus',
    missingText: 'Elle a été supprimée, ou remplacée lors d’un import.',
    backToList: 'Retour aux patients',
  },

  list: {
    title: 'Patients',
    addPatient: 'Ajouter un patient',
    search: 'Rechercher un patient',
    searchPlaceholder: 'Nom, dossier ou diagnostic',
    clearSearch: 'Effacer la recherche',
    filter: 'Filtre',
    filters: {
      all: 'Tous',
      active: 'En cours',
      upcoming: 'À venir',
      overdue: 'En retard',
      completed: 'Terminés',
    },
    beforeToday: 'Avant aujourd’hui',
    emptyTitle: 'Aucun patient — ajoutez le premier',
    emptyText: 'Revisit vous montrera qui revoir et qui est en retard.',
    restoreBackup: 'Restaurer une sauvegarde',
    noMatchesTitle: 'Aucun patient correspondant',
    noSearchMatchesText: 'Vérifiez l’orthographe, ou cherchez par dossier ou par diagnostic.',
    noFilterMatchesText: 'Personne ne correspond à ce filtre pour le moment.',
    clearFilters: 'Effacer les filtres',
    addNamed: (name) => `Ajouter « ${name} »`,
    moreMatches: (count, filter) => `${pluralize(count, 'autre')} dans « ${filter} »`,
    noDateNotice: (count) =>
      `${pluralize(count, 'patient suivi', 'patients suivis')} sans rendez-vous`,
    showingNoDate: 'Seuls les patients sans date sont affichés',
    showAllActive: 'Afficher tous les suivis en cours',
  },

  detail: {
    markCompleted: 'Terminer le suivi',
    reopen: 'Reprendre le suivi',
    notRecorded: 'Non renseigné',
    showAll: 'Tout afficher',
    showLess: 'Réduire',
    visitNotes: 'Notes de consultation',
    noNotes: 'Aucune note de consultation',
    addNote: 'Ajouter une note',
    overdueBy: (duration) => `${formatDuration(duration)} de retard`,
    dueIn: (duration) => `Dans ${formatDuration(duration)}`,
    completedOn: (date) => `Suivi terminé le ${date}`,
  },

  patientForm: {
    addTitle: 'Nouveau patient',
    editTitle: 'Modifier la fiche',
    name: 'Nom (obligatoire)',
    ageOrBirthYear: 'Âge ou année de naissance',
    summaryPlaceholder: 'Antécédents, examen, résultats',
    planPlaceholder: 'Traitement et points à contrôler',
    nameRequired: 'Saisissez le nom du patient.',
    invalidAge: (maxAge) => `Saisissez un âge en années entières, de 0 à ${maxAge}.`,
    invalidBirthYear: (minYear, maxYear) => `Saisissez une année de ${minYear} à ${maxYear}.`,
    sameFileNumber: (name) => `${name} a déjà ce numéro de dossier.`,
    sameName: (patient) => `Un patient porte déjà ce nom : ${patient}.`,
    deletePatient: 'Supprimer le patient',
    deleteTitle: 'Supprimer ce patient ?',
    deleteText: (noteCount) =>
      noteCount === 0
        ? 'Sa fiche sera supprimée de ce téléphone. Cette action est définitive.'
        : `Sa fiche et ${pluralize(noteCount, 'note')} de consultation seront supprimées de ce téléphone. Cette action est définitive.`,
    deleted: 'Patient supprimé',
  },

  note: {
    title: 'Consultation',
    fields: { visitDate: 'Date de la consultation', text: 'Note' },
    textPlaceholder: 'Vos constatations et vos décisions',
    textRequired: 'Rédigez la note avant d’enregistrer.',
    visitDateTooLate: 'La date de la consultation ne peut pas être postérieure à demain.',
    todayDate: (date) => `Aujourd’hui, ${date}`,
    setFollowUpTo: 'Fixer le prochain rendez-vous',
    notRebooked: (date) => `Le rendez-vous reste fixé au ${date}, sans nouvelle date.`,
    context: 'Conduite à tenir et dernière note',
    lastNote: (date) => `Dernière note, ${date}`,
    missed: 'Non honoré',
    missedVisitText: MISSED_VISIT_PREFIXES.fr,
    deleteNote: 'Supprimer la note',
    deleteTitle: 'Supprimer cette note ?',
    deleteText: (date) => `La note du ${date} sera supprimée. Cette action est définitive.`,
    deleted: 'Note supprimée',
  },

  followUp: {
    setNext: 'Fixer le RDV',
    noDate: 'Aucun rendez-vous',
    seenWithoutRebooking: (date) => `Consult. ${date}, sans nouveau RDV`,
    currentDate: (date) => `prévu le ${date}`,
    formatInterval: formatDuration,
    formatShortInterval: formatShortDuration,
    date: 'Date',
    pickDate: 'Autre date',
    openCalendar: 'Sur le calendrier',
    clearDate: 'Effacer la date',
    dueCount: (count) => `${formatCount(count)} RDV`,
    othersDue: (count) =>
      count === 0
        ? 'Aucun autre rendez-vous ce jour-là'
        : `${pluralize(count, 'autre')} rendez-vous ce jour-là`,
    replaces: (date) => `au lieu du ${date}`,
    clearDateWarning: (date) => `Le rendez-vous du ${date} sera effacé à l’enregistrement.`,
    recordMissed: (date) => `Noter le RDV du ${date} comme non honoré`,
    dateIgnored: 'Le suivi est terminé : cette date sera ignorée si vous ne le reprenez pas.',
    reopenPatient: 'Reprendre le suivi',
    dateSet: (date) => `Rendez-vous fixé au ${date}`,
    dateCleared: 'Date du rendez-vous effacée',
    markedCompleted: 'Suivi terminé',
    reopened: 'Suivi repris',
    undo: 'Annuler',
    undone: 'Modification annulée',
    notUndone: (count) =>
      `${pluralize(count, 'fiche a été modifiée entre-temps et reste telle quelle', 'fiches ont été modifiées entre-temps et restent telles quelles')}.`,
    nothingUndone: 'Rien à annuler',
  },

  schedule: {
    title: 'Agenda',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    nobodyDue: 'Aucun rendez-vous ce jour-là.',
    moveDay: 'Déplacer la journée',
    chooseTarget: (count, date) =>
      `Touchez le nouveau jour pour ${pluralize(count, 'patient prévu', 'patients prévus')} le ${date}`,
    moveTitle: (count) => `Déplacer ${pluralize(count, 'patient')} ?`,
    moveText: (sourceDate, targetDate) =>
      `Les rendez-vous du ${sourceDate} passent au ${targetDate}.`,
    targetInPast: 'Ce jour est passé : le suivi sera en retard.',
    move: 'Déplacer',
    moved: (count, date) =>
      `${pluralize(count, 'patient déplacé', 'patients déplacés')} au ${date}`,
  },

  drafts: {
    kept: 'Brouillon conservé sur ce téléphone',
    notKept: 'Le brouillon n’a pas pu être conservé. Laissez l’app ouverte.',
    unfinishedNote: (name) => `Note inachevée pour ${name}`,
    unfinishedEdit: (name) => `Modifications inachevées pour ${name}`,
    unfinishedPatient: (name) =>
      name === '' ? 'Nouvelle fiche inachevée' : `Nouvelle fiche inachevée : ${name}`,
    resume: 'Reprendre',
    discard: 'Abandonner',
    discardTitle: 'Abandonner la saisie ?',
    discardText: 'Ce que vous avez saisi n’a pas été enregistré.',
    keepEditing: 'Continuer la saisie',
  },

  lock: {
    title: 'Revisit est verrouillé',
    text: 'Déverrouillez pour voir vos patients.',
    failedText: 'Cela n’a pas fonctionné. Réessayez, ou utilisez votre code.',
    unlock: 'Déverrouiller',
    unlockPrompt: 'Déverrouiller Revisit',
    changePrompt: 'Confirmez votre identité',
    noCredentialTitle: 'Ce téléphone n’a pas de verrouillage',
    noCredentialText:
      'Le verrouillage de l’app nécessite un code, la reconnaissance faciale ou une empreinte. Configurez l’un d’eux dans les réglages du téléphone, puis activez le verrouillage dans Revisit.',
    switchedOff: 'Le verrouillage a été désactivé',
    notChanged: 'Le verrouillage n’a pas changé',
    notConfirmed: 'Le téléphone n’a pas pu confirmer votre identité.',
    offerTitle: 'Verrouiller Revisit ?',
    offerText:
      'Vos patients sont maintenant sur ce téléphone. Le verrouillage en interdit l’accès aux autres.',
    turnOn: 'Activer le verrouillage',
  },

  settings: {
    title: 'Réglages',
    privacyAndData: 'Confidentialité et données',
    appLock: 'Verrouillage',
    appLockOn: 'Après 1 minute d’absence',
    appLockOff: 'Par visage, empreinte ou code',
    preferences: 'Préférences',
    appearance: 'Apparence',
    appearances: { system: 'Système', light: 'Claire', dark: 'Sombre' },
    language: 'Langue',
    languages: { system: 'Système', en: 'English', fr: 'Français' },
    about: 'À propos',
    disclaimer:
      'Revisit est un outil d’organisation personnel. Il ne remplace ni le dossier médical, ni un avis médical, ni un diagnostic, ni une décision thérapeutique. Vos données restent sur ce téléphone et nous n’en collectons aucune. Il vous appartient de respecter les règles locales de confidentialité, de traçabilité et de protection des données.',
  },

  backup: {
    title: 'Sauvegarde',
    intro:
      'Vos patients n’existent que sur ce téléphone. Gardez une sauvegarde ailleurs, au cas où vous le perdriez.',
    patientsUnit: (count) => (count < 2 ? 'patient' : 'patients'),
    notesUnit: (count) => (count < 2 ? 'note' : 'notes'),
    neverExported: 'Aucun export pour l’instant',
    lastExport: (dayCount) => `Dernier export ${formatDaysAgo(dayCount)}`,
    changedSince: 'Vous avez fait des modifications depuis.',
    notConfirmed: 'Vous n’avez pas confirmé sa mise en lieu sûr.',
    upToDate: 'Rien n’a changé depuis.',
    export: 'Exporter',
    exportText: 'Partager un fichier de sauvegarde',
    import: 'Importer',
    importText: 'Restaurer depuis un fichier',
    notEncrypted: 'Les sauvegardes ne sont pas chiffrées. Quiconque a le fichier peut le lire.',
    warningTitle: 'Ce fichier n’est pas chiffré',
    warningText:
      'Quiconque le détient peut lire vos fiches et vos notes. Ne le conservez que là où vos règles de protection des données le permettent.',
    createFile: 'Créer le fichier',
    exporting: 'Création de la sauvegarde',
    exported: 'Fichier de sauvegarde créé',
    exportedPartial: 'Fichier de sauvegarde partiel créé',
    exportFailed: 'Impossible de créer la sauvegarde',
    tooLargeTitle: 'Cette sauvegarde est trop volumineuse pour être importée',
    tooLargeText: (megabytes) =>
      `Le fichier est complet, mais Revisit importe jusqu’à ${megabytes} Mo. Conservez-le, et gardez vos données sur ce téléphone.`,
    savedQuestion: 'Le fichier est-il en lieu sûr ?',
    savedQuestionText:
      'Revisit ne voit pas où il a été envoyé. Une sauvegarde compte dès qu’elle est hors de ce téléphone.',
    savedYes: 'Oui, il est en lieu sûr',
    savedNo: 'Pas encore',
    reminder: 'Des modifications sont sans sauvegarde depuis au moins une semaine',
    backUpNow: 'Sauvegarder',
    later: 'Plus tard',
  },

  import: {
    title: 'Importer',
    checking: 'Vérification du fichier',
    comparing: 'Comparaison avec ce téléphone',
    importing: 'Import en cours',
    exportedAt: (dateTime) => `Export du ${dateTime}`,
    chooseMode: 'Comment l’importer ?',
    modes: { merge: 'Fusionner', replace: 'Tout remplacer' },
    modeTexts: {
      merge:
        'Garde le contenu de ce téléphone. Pour un élément présent des deux côtés, le plus récent l’emporte. Ce qui a été supprimé depuis l’export revient.',
      replace:
        'Ce téléphone contiendra exactement le contenu du fichier. Les brouillons seront supprimés.',
    },
    changes: {
      added: (records) => `Ajoute ${records}`,
      updated: (records) => `Met à jour ${records}`,
      removed: (records) => `Supprime ${records}`,
      skipped: (records) => `Ignore l’ancienne version de ${records}`,
    },
    orphans: (count) => `Ignore ${pluralize(count, 'note')} sans patient`,
    duplicates: (count) =>
      `${pluralize(count, 'élément est répété', 'éléments sont répétés')} dans le fichier. La version la plus récente est retenue.`,
    noChanges: 'Ne change rien',
    showAffectedPatients: 'Voir les patients concernés',
    affectedPatientsTitle: 'Patients concernés',
    changeTypes: {
      added: 'Ajout',
      updated: 'Mise à jour',
      removed: 'Suppression',
      notesChanged: 'Notes modifiées',
      skipped: 'Sans changement',
    },
    exportFirst: 'Exporter d’abord mes données',
    chooseFirst: 'Choisissez un mode',
    confirmTitles: {
      merge: 'Fusionner cette sauvegarde ?',
      replace: 'Tout remplacer sur ce téléphone ?',
    },
    cannotBeUndone: 'Cette action est définitive.',
    imported: 'Sauvegarde importée',
    results: {
      added: (records) => `Ajout : ${records}`,
      updated: (records) => `Mise à jour : ${records}`,
      skipped: (records) => `Éléments ignorés : ${records}`,
    },
    nothingAdded: 'Le fichier ne contenait rien de nouveau.',
    unfinished: 'Import de sauvegarde inachevé',
    couldNotOpen: 'Impossible d’ouvrir le fichier',
    invalid: 'Le fichier de sauvegarde n’est pas valide',
    dataUnchanged: 'Rien n’a été modifié sur ce téléphone.',
    chooseAnother: 'Choisir un autre fichier',
    chooseFile: 'Choisir un fichier',
    noFileTitle: 'Aucun fichier choisi',
    causes: {
      unreadable: 'Le fichier n’a pas pu être lu.',
      empty: 'Le fichier est vide.',
      notUtf8: 'Le fichier n’est pas du texte UTF-8, ou il est endommagé.',
      notJson: 'Le fichier n’est pas du JSON, ou il est tronqué.',
      notBackup: 'Le fichier n’est pas une sauvegarde Revisit.',
      newerVersion: 'Il vient d’une version plus récente de Revisit. Mettez d’abord l’app à jour.',
    },
    tooLarge: (megabytes) => `Le fichier dépasse la limite de ${megabytes} Mo.`,
    invalidField: (field) => `Le champ « ${field} » est absent ou incorrect.`,
    recordNames: {
      patient: (recordNumber) => `Patient ${formatCount(recordNumber)}`,
      note: (recordNumber) => `Note ${formatCount(recordNumber)}`,
    },
    invalidRecord: (record, field) =>
      field === null
        ? `${record} : le contenu est illisible.`
        : `${record} : le champ « ${field} » est absent ou incorrect.`,
  },

  recovery: {
    title: 'Des données sont illisibles',
    restartAdvice:
      'Fermez d’abord complètement Revisit, puis rouvrez-le. Cela suffit souvent. Rien n’a été modifié ni supprimé.',
    searching: 'Recherche des données lisibles',
    searchFailed: 'Le stockage du téléphone ne répond pas.',
    readable: 'Encore lisibles',
    nothingReadable:
      'Aucune donnée n’est lisible. C’est aussi le cas sur un nouveau téléphone, car la sauvegarde du système exclut les patients. Vous pourrez ensuite importer une sauvegarde Revisit.',
    exportReadable: 'Exporter les données lisibles',
    partialNote: 'Un export de ces données est partiel et ne compte pas comme une sauvegarde.',
    keep: 'Garder les données lisibles',
    continueWithoutRecords: 'Continuer sans données',
    keepTitle: 'Ne garder que ce qui est lisible ?',
    keepText: (records) =>
      `Revisit continuera avec ${records}. Ce qui est illisible sera supprimé définitivement : fermez et rouvrez d’abord l’app si ce n’est pas fait.`,
    keepConfirm: 'Garder les données',
    importTitle: 'Restaurer le reste depuis une sauvegarde ?',
    importText: 'La fusion ajoute ce qui manque et conserve vos modifications plus récentes.',
    importBackup: 'Importer une sauvegarde',
    newerTitle: 'Mettez Revisit à jour pour continuer',
    newerText:
      'Vos données ont été enregistrées par une version plus récente de l’app. Elles sont intactes et s’ouvriront après la mise à jour.',
    errorTitle: 'Un problème est survenu',
    errorText:
      'Cet écran n’a pas pu s’afficher. Vos fiches et vos notes enregistrées sont intactes.',
  },
};
