import { getProfileType, type Profile } from '../../../storage/Profile';
import { formatProfileLogin, PROFILE_TYPE_NAMES } from '../profiles/profileLabels';
import { SAMPLE_PROFILE_ID } from '../sample/sampleDatabase';

export interface ProfileListItem {
  profile: Profile;
  /** The sample is pinned above the other groups. */
  group: 'sample' | Profile['kind'];
  isFirst: boolean;
  isLast: boolean;
}

const GROUPS = ['sample', 'database', 'ssh'] as const;
const nameCollator = new Intl.Collator(undefined, { numeric: true });

function getGroup(profile: Profile): ProfileListItem['group'] {
  return profile.id === SAMPLE_PROFILE_ID ? 'sample' : profile.kind;
}

function listTechnicalTerms(profile: Profile): string[] {
  const typeName = PROFILE_TYPE_NAMES[getProfileType(profile)];
  if (profile.engine === 'sqlite') return [typeName];
  return [typeName, formatProfileLogin(profile), profile.kind === 'ssh' ? '' : profile.database];
}

/** Groups and sorts the profiles that contain every word of `searchText`. `getLabels` gives their translated texts. */
export function buildProfileListItems(
  profiles: readonly Profile[],
  searchText: string,
  getLabels: (profile: Profile) => string[],
): ProfileListItem[] {
  const words = searchText.toLowerCase().split(/\s+/);
  const matches = profiles
    .filter((profile) => {
      const text = [...getLabels(profile), ...listTechnicalTerms(profile)].join(' ').toLowerCase();
      return words.every((word) => text.includes(word));
    })
    .sort((first, second) => nameCollator.compare(first.name, second.name));

  return GROUPS.flatMap((group) =>
    matches
      .filter((profile) => getGroup(profile) === group)
      .map((profile, index, { length }) => ({ profile, group, isFirst: index === 0, isLast: index === length - 1 })),
  );
}
