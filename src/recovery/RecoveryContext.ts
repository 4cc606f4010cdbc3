import { createRequiredContext } from '../state/createRequiredContext';
import type { Recovery } from './recovery';

export const [RecoveryContext, useRecovery] = createRequiredContext<Recovery>('RecoveryContext');
