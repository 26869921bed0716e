import { createRepository, type TrialsBySessionId } from '@/data/repository';
import type { Entitlement } from '@/domain/entitlement';
import type { Session } from '@/domain/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/storage/storage';

export interface SeedData {
  sessions?: readonly Session[];
  trialsBySessionId?: TrialsBySessionId;
  /** Applied over the settings of a user who has finished onboarding. */
  settings?: Partial<Settings>;
  entitlement?: Entitlement;
}

/** Writes `data` to `storage` through the app's own repository. */
export async function seedStorage(storage: KeyValueStorage, data: SeedData): Promise<void> {
  const repository = createRepository(storage);
  await repository.loadData();
  await repository.saveSessions(data.sessions ?? [], data.trialsBySessionId ?? new Map());
  await repository.saveSettings({ ...DEFAULT_SETTINGS, onboarded: true, ...data.settings });
  if (data.entitlement) await repository.saveEntitlement(data.entitlement);
}
