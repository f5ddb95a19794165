import type { ProfileSecretStore } from '../storage/createProfileSecretStore';

/** Runs `saveRecord`, which replaces `previousSecretRef` with `secretRef`, and deletes the entry that is left unused. */
export async function switchSecretRef(
  profileSecrets: ProfileSecretStore,
  { previousSecretRef, secretRef }: { previousSecretRef: string | null; secretRef: string | null },
  saveRecord: () => void,
): Promise<void> {
  let unusedSecretRef = secretRef;
  try {
    saveRecord();
    unusedSecretRef = previousSecretRef;
  } finally {
    // No record refers to this entry, so failing to delete it does not change the outcome of the save.
    await Promise.allSettled([profileSecrets.remove(unusedSecretRef)]);
  }
}
