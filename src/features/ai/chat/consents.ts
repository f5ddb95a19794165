import type { AiProvider, AiStores } from '../../../storage/createAiStores';

interface ConsentScope {
  profileId: string;
  provider: AiProvider;
  includesSchema: boolean;
}

function getConsentId({ profileId, provider }: ConsentScope): string {
  return `${profileId}/${provider.id}`;
}

export function hasConsent({ aiConsents }: AiStores, scope: ConsentScope): boolean {
  const consent = aiConsents.find(getConsentId(scope));
  return consent?.endpoint === scope.provider.endpoint && (consent.includesSchema || !scope.includesSchema);
}

export function grantConsent({ aiConsents }: AiStores, scope: ConsentScope): void {
  aiConsents.save({
    id: getConsentId(scope),
    profileId: scope.profileId,
    providerId: scope.provider.id,
    endpoint: scope.provider.endpoint,
    includesSchema: scope.includesSchema,
    grantedAt: new Date().toISOString(),
  });
}
