import type { Profile } from '../storage/Profile';
import { getSshRoute } from './getSshRoute';

/**
 * A profile inherits read-only mode from every SSH profile on its route.
 * One with a broken route counts as read-only, because the missing hop may have been.
 */
export function isProfileReadOnly(profile: Profile, profiles: readonly Profile[]): boolean {
  try {
    return profile.isReadOnly || getSshRoute(profile, profiles).some((hop) => hop.isReadOnly);
  } catch {
    return true;
  }
}
