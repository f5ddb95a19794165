import { createRequiredContext } from '../services/createRequiredContext';
import type { Formatters } from './createFormatters';

export const [FormattersContext, useFormatters] = createRequiredContext<Formatters>('FormattersContext');
