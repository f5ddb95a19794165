import type { TFunction } from 'i18next';
import { DriverError, type DriverErrorCode } from '../../modules/database-driver/src';
import { AppError } from '../errors/AppError';
import { getErrorMessage } from '../errors/getErrorMessage';

/** Codes with many possible causes, which only the server's or the library's own message tells apart. */
const CODES_WITH_DETAIL = new Set<DriverErrorCode>([
  'authenticationFailed',
  'authenticationUnsupported',
  'internal',
  'invalidRequest',
  'protocol',
  'sshNegotiationFailed',
  'tlsFailed',
  'tunnelFailed',
]);

/** Returns the text that users see for any caught value. An engine's own message is shown untranslated. */
export function getErrorText(t: TFunction<'errors'>, error: unknown): string {
  if (error instanceof AppError) {
    return t(error.code, error.cause ? { ...error.values, cause: getErrorText(t, error.cause) } : error.values);
  }
  if (error instanceof DriverError) return error.code === 'server' ? error.message : t(error.code);
  return t('unexpected', { message: getErrorMessage(error) });
}

/** Returns technical text to show under `getErrorText`, or null when it would add nothing. */
export function getErrorDetail(error: unknown): string | null {
  if (error instanceof AppError) return getErrorDetail(error.cause);
  if (!(error instanceof DriverError)) return null;
  const lines = [CODES_WITH_DETAIL.has(error.code) && error.message, error.detail, error.hint];
  return lines.filter(Boolean).join('\n') || null;
}
