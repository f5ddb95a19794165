import { AppError } from '../errors/AppError';
import type { Profile, SshProfile } from '../storage/Profile';

const MAX_HOP_COUNT = 16;

/**
 * Returns the SSH profiles that a connection to `profile` passes through, first hop first.
 * A broken link throws, so a profile that names a tunnel never connects without it.
 */
export function getSshRoute(profile: Profile, profiles: readonly Profile[]): SshProfile[] {
  return resolveSshRoute(profile, (hopId) => profiles.find(({ id }) => id === hopId));
}

/** Throws for a missing tunnel, a cycle or too many hops among `profiles`. */
export function assertValidSshRoutes(profiles: readonly Profile[]): void {
  const profilesById = new Map(profiles.map((profile) => [profile.id, profile]));
  for (const profile of profiles) resolveSshRoute(profile, (hopId) => profilesById.get(hopId));
}

function resolveSshRoute(profile: Profile, findProfile: (id: string) => Profile | undefined): SshProfile[] {
  const route: SshProfile[] = [];
  const visitedIds = new Set([profile.id]);
  let nextId = profile.engine === 'sqlite' ? null : profile.tunnelProfileId;

  while (nextId !== null) {
    const hopId = nextId;
    if (visitedIds.has(hopId)) {
      throw new AppError('tunnelCycle', `tunnelProfileId ${hopId} forms a cycle`, { name: profile.name });
    }
    if (route.length === MAX_HOP_COUNT) {
      throw new AppError('tooManyHops', `the route has more than ${MAX_HOP_COUNT} hops`, { limit: MAX_HOP_COUNT });
    }
    const hop = findProfile(hopId);
    if (hop?.kind !== 'ssh') {
      throw new AppError('tunnelMissing', `tunnelProfileId ${hopId} is not an SSH profile`, { name: profile.name });
    }
    visitedIds.add(hopId);
    route.unshift(hop);
    nextId = hop.tunnelProfileId;
  }
  return route;
}
