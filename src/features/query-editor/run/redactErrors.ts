import { DriverError } from '../../../../modules/database-driver/src';
import type { RunFailure } from './Run';

/**
 * The excerpt of a syntax error holds quotes of its own, so it ends at the last one. Elsewhere, such as in a translated
 * message, a quote after a space or an operator opens a string and does not end the quotation.
 */
const QUOTATION_PATTERN = /(?<=near )(['"])([^]*)\1|(?<!\w)(['"])([^]*?)(?:(?<![\s'"=(])\3(?!\w)|$)/g;

/** Cuts `message` at its first quotation that `maskedText` does not contain: it may be a secret or a row's value. */
export function removeUnknownQuotations(message: string, maskedText: string): string {
  const lowercaseText = maskedText.toLowerCase();
  const unknownQuotation = Array.from(message.matchAll(QUOTATION_PATTERN)).find(
    ([, , excerpt, , quotedText]) => !lowercaseText.includes((excerpt ?? quotedText ?? '').toLowerCase()),
  );
  return unknownQuotation ? `${message.slice(0, unknownQuotation.index)}…` : message;
}

/**
 * Describes a failure without any value from a row. An error that points into the statement was raised before any row
 * was read; the message of any other can hold row values in any form, so only its code is given.
 */
export function describeFailureWithoutRows({ error, errorRange }: RunFailure, maskedText: string): string {
  if (!(error instanceof DriverError)) return '';
  return [error.engineCode, errorRange && removeUnknownQuotations(error.message, maskedText)]
    .filter(Boolean)
    .join(': ');
}
