import { createRequiredContext } from '../state/createRequiredContext';
import type { AppLock } from './appLock';

export const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');
