import { useTranslation } from 'react-i18next';
import type { Profile } from '../../storage/Profile';
import { SAMPLE_PROFILE_ID } from './sample/sampleDatabase';

/** Returns a function that gives a profile's name, which for the sample follows the interface language. */
export function useProfileName(): (profile: Profile) => string {
  const { t } = useTranslation('connections');
  return (profile) => (profile.id === SAMPLE_PROFILE_ID ? t('sampleName') : profile.name);
}
