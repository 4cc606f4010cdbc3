import { createRequiredContext } from '../state/createRequiredContext';
import type { ImportSession } from './importSession';

export const [ImportSessionContext, useImportSession] =
  createRequiredContext<ImportSession>('ImportSessionContext');
