import { createRequiredContext } from '../state/createRequiredContext';
import type { DatabaseStatus } from '../storage/database';

export const [DatabaseStatusContext, useDatabaseStatus] =
  createRequiredContext<DatabaseStatus>('DatabaseStatusContext');
