import { DriverError, type DriverErrorCode } from '../../modules/database-driver/src';
import { AppError, type AppErrorCode } from './AppError';

export function hasErrorCode(error: unknown, ...codes: (AppErrorCode | DriverErrorCode)[]): boolean {
  return (error instanceof AppError || error instanceof DriverError) && codes.includes(error.code);
}
