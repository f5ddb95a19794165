import * as v from 'valibot';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import { formatAddress } from './formatAddress';
import { hostSchema, portSchema } from './Profile';
import type { RecordStorage } from './RecordStorage';
import { nonEmptyTextSchema, timestampSchema } from './scalarSchemas';

const endpointSchema = v.object({
  host: hostSchema,
  port: portSchema,
  /** The SSH hosts in between as `host:port`, first hop first: `localhost` is another server behind each tunnel. */
  route: v.array(v.string()),
});

const trustFields = {
  ...endpointSchema.entries,
  /** The value of `getEndpointId`, so an endpoint has one record. */
  id: v.string(),
  fingerprintSha256: nonEmptyTextSchema,
  trustedAt: timestampSchema,
};

const knownHostSchema = v.object({ ...trustFields, algorithm: v.string() });
const pinnedCertificateSchema = v.object({
  ...trustFields,
  subject: v.string(),
  issuer: v.string(),
  expiresAt: v.nullable(timestampSchema),
});

type Endpoint = v.InferOutput<typeof endpointSchema>;
export type KnownHost = v.InferOutput<typeof knownHostSchema>;
export type PinnedCertificate = v.InferOutput<typeof pinnedCertificateSchema>;

export interface TrustStores {
  knownHosts: CollectionStore<KnownHost>;
  pinnedCertificates: CollectionStore<PinnedCertificate>;
}

export function getEndpointId(endpoint: Endpoint): string {
  return [...endpoint.route, formatAddress(endpoint)].join('>').toLowerCase();
}

export function createTrustStores(storage: RecordStorage): TrustStores {
  return {
    knownHosts: createCollectionStore(storage, 'knownHosts', knownHostSchema),
    pinnedCertificates: createCollectionStore(storage, 'pinnedCertificates', pinnedCertificateSchema),
  };
}
