import * as v from 'valibot';
import type { StatementResult } from '../../../../modules/database-driver/src';

/** Reads a plan that the engine returns as a single cell. */
export function readPlanText(result: StatementResult): string {
  return v.parse(v.string(), result.rows[0]?.[0]);
}
