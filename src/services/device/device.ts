import Constants from 'expo-constants';
import { totalMemory } from 'expo-device';
import { getLocales } from 'expo-localization';
import { requireDriverModule } from '../../../modules/database-driver/src/requireDriverModule';
import type { Device } from '../Services';

/** Android has no storefront API, and iOS has no storefront without a store account. Both use the device region. */
async function isChinaMainlandStorefront(): Promise<boolean> {
  if (Constants.expoConfig?.extra?.isChinaMainlandBuild === true) return true;
  const countryCode = await requireDriverModule().getStorefrontCountryCode?.();
  return countryCode ? countryCode === 'CHN' : getLocales()[0].regionCode === 'CN';
}

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  totalMemoryByteCount: totalMemory,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  isChinaMainlandStorefront,
};
