import { createRequiredContext } from '../services/createRequiredContext';
import type { SessionManager } from '../sessions/createSessionManager';

export const [SessionsContext, useSessions] = createRequiredContext<SessionManager>('SessionsContext');
