import { z } from 'zod';
import { type EndpointProblem, findEndpointProblem, normalizeEndpoint } from '../../../services/ai/endpoints';
import type { RemoteProviderType } from '../../../services/AiClient';
import type { ProviderInput } from './providerRecords';

export const CONTEXT_TOKEN_COUNTS = [4096, 8192, 16_384, 32_768, 65_536];

/** The message of each validation issue. It selects a text under `problems` in the `ai` namespace. */
export type ProviderProblem = EndpointProblem | 'modelRequired' | 'keyRequired' | 'invalidKey';

export const providerFormSchema = z
  .object({
    type: z.enum(['server', 'cloud']),
    endpoint: z.string().trim(),
    // An HTTP header carries printable ASCII only.
    apiKey: z
      .string()
      .trim()
      .regex(/^[!-~]*$/, 'invalidKey' satisfies ProviderProblem),
    model: z
      .string()
      .trim()
      .min(1, 'modelRequired' satisfies ProviderProblem),
    contextTokenCount: z.number(),
    isEnabled: z.boolean(),
  })
  .superRefine(({ type, endpoint, apiKey }, context) => {
    const addProblem = (field: string, message: ProviderProblem): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const endpointProblem = findEndpointProblem(endpoint, type);
    if (endpointProblem) addProblem('endpoint', endpointProblem);
    if (type === 'cloud' && apiKey === '') addProblem('apiKey', 'keyRequired');
  })
  .transform((values): ProviderInput => ({ ...values, endpoint: normalizeEndpoint(values.endpoint) }));

export function createEmptyProvider(type: RemoteProviderType): ProviderInput {
  // Servers such as Ollama default to a small context, and silently drop what does not fit.
  const contextTokenCount = type === 'cloud' ? 32_768 : 4096;
  return { type, endpoint: '', apiKey: '', model: '', contextTokenCount, isEnabled: true };
}
