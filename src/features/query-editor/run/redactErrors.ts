import { DriverError } from '../../../../modules/database-driver/src';
import type { RunFailure } from './Run';

/** Cuts `message` at its first quotation that `maskedText` does not contain: it may be a secret or a row's value. */
export function removeUnknownQuotations(message: string, maskedText: string): string {
  const lowercaseText = maskedText.toLowerCase();
  const unknownQuotation = Array.from(message.matchAll(/(?<!\w)(['"])([^]*?)(?:\1(?!\w)|$)/g)).find(
    ([, , quotedText = '']) => !lowercaseText.includes(quotedText.toLowerCase()),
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
