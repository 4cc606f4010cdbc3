/** The path of each screen in app/. */
export const routes = {
  list: '/',
  schedule: '/schedule',
  settings: '/settings',
  backup: '/backup',
  import: '/import',
  newPatient: '/patients/new',
  patient: (patientId: string) => `/patients/${patientId}`,
  editPatient: (patientId: string) => `/patients/${patientId}/edit`,
  newNote: (patientId: string) => `/patients/${patientId}/notes/new`,
  note: (patientId: string, noteId: string) => `/patients/${patientId}/notes/${noteId}`,
  editNote: (patientId: string, noteId: string) => `/patients/${patientId}/notes/${noteId}/edit`,
};
