import { shareTextFile } from '../../../services/shareTextFile';
import { pickTextFile } from '../pickTextFile';
import type { ProfileContext } from '../ProfileContext';
import { SAMPLE_PROFILE_ID } from '../sample/sampleDatabase';
import { parseProfileFile, serializeProfileFile } from './profileFile';

const MAX_FILE_BYTE_COUNT = 10 * 1024 ** 2;

export async function exportProfiles(context: ProfileContext): Promise<void> {
  const profiles = context.stores.profiles.getState().filter((profile) => profile.id !== SAMPLE_PROFILE_ID);
  const text = serializeProfileFile(profiles);
  await shareTextFile(context, { name: 'connection-profiles.json', mimeType: 'application/json', text });
}

/** Adds all profiles of a picked file, or none. Returns their count, or null when the user cancels. */
export async function importProfiles(context: ProfileContext): Promise<number | null> {
  const file = await pickTextFile(context, MAX_FILE_BYTE_COUNT);
  if (!file) return null;
  const profiles = parseProfileFile(file.text, context.createUuid);
  try {
    context.stores.profiles.saveAll(profiles);
  } catch (error) {
    const importedIds = new Set(profiles.map((profile) => profile.id));
    context.stores.profiles.removeWhere((profile) => importedIds.has(profile.id));
    throw error;
  }
  return profiles.length;
}
