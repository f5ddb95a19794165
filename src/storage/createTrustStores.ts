import { z } from 'zod';
import { type CollectionStore, createCollectionStore } from './createCollectionStore';
import { formatAddress } from './formatAddress';
import { hostSchema, portSchema } from './Profile';
import type { RecordStorage } from './RecordStorage';

const endpointSchema = z.object({
  host: hostSchema,
  port: portSchema,
  /** The SSH hosts in between as `host:port`, first hop first: `localhost` is another server behind each tunnel. */
  route: z.array(z.string()),
});

const trustFields = {
  ...endpointSchema.shape,
  /** The value of `getEndpointId`, so an endpoint has one record. */
  id: z.string(),
  fingerprintSha256: z.string().min(1),
  trustedAt: z.iso.datetime(),
};

const knownHostSchema = z.object({ ...trustFields, algorithm: z.string() });
const pinnedCertificateSchema = z.object({
  ...trustFields,
  subject: z.string(),
  issuer: z.string(),
  expiresAt: z.iso.datetime().nullable(),
});

export type Endpoint = z.infer<typeof endpointSchema>;
export type KnownHost = z.infer<typeof knownHostSchema>;
export type PinnedCertificate = z.infer<typeof pinnedCertificateSchema>;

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
