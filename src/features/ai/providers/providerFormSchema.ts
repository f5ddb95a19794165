import * as v from 'valibot';
import { type EndpointProblem, findEndpointProblem, normalizeEndpoint } from '../../../services/ai/endpoints';
import type { RemoteProviderType } from '../../../services/AiClient';
import { trimmedTextSchema } from '../../../storage/scalarSchemas';
import { createFieldCheck, type FieldErrors } from '../../createFieldCheck';
import type { ProviderInput } from './providerRecords';

export const CONTEXT_TOKEN_COUNTS = [4096, 8192, 16_384, 32_768, 65_536];

/** The message of each validation issue. It selects a text under `problems` in the `ai` namespace. */
export type ProviderProblem = EndpointProblem | 'modelRequired' | 'keyRequired' | 'invalidKey';

const fieldsSchema = v.object({
  type: v.picklist(['server', 'cloud']),
  endpoint: trimmedTextSchema,
  apiKey: trimmedTextSchema,
  model: trimmedTextSchema,
  contextTokenCount: v.number(),
  isEnabled: v.boolean(),
});

type ProviderFields = v.InferOutput<typeof fieldsSchema>;

function checkFields({ type, endpoint, apiKey, model }: ProviderFields): FieldErrors<ProviderFields, ProviderProblem> {
  // An HTTP header carries printable ASCII only.
  const isKeyValid = /^[!-~]*$/.test(apiKey);
  return {
    endpoint: findEndpointProblem(endpoint, type),
    apiKey: type === 'cloud' && apiKey === '' ? 'keyRequired' : !isKeyValid && 'invalidKey',
    model: model === '' && 'modelRequired',
  };
}

export const providerFormSchema = v.pipe(
  fieldsSchema,
  createFieldCheck(checkFields),
  v.transform((values): ProviderInput => ({ ...values, endpoint: normalizeEndpoint(values.endpoint) })),
);

export function createEmptyProvider(type: RemoteProviderType): ProviderInput {
  // Servers such as Ollama default to a small context, and silently drop what does not fit.
  const contextTokenCount = type === 'cloud' ? 32_768 : 4096;
  return { type, endpoint: '', apiKey: '', model: '', contextTokenCount, isEnabled: true };
}
