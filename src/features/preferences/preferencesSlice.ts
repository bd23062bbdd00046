import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PartName } from '../../music/score';
import type { SolfaNaming } from '../../music/solfa/naming';
import type { Storage } from '../../services/storage';
import { readObject, writeObjects } from '../../sync/storage/jsonStorage';

const STORAGE_KEY = 'preferences';

/** Settings of this device. They belong to no account. */
export interface Preferences {
  hasFinishedOnboarding: boolean;
  theme: 'system' | 'dark' | 'light';
  solfaNaming: SolfaNaming;
  notation: 'solfa' | 'staff' | 'both';
  /** The size of the music, as last pinched. */
  scoreScale: number;
  paperSize: 'a4' | 'letter';
  practicePart: PartName;
}

const defaultPreferences: Preferences = {
  hasFinishedOnboarding: false,
  theme: 'system',
  solfaNaming: 'standard',
  notation: 'solfa',
  scoreScale: 1,
  paperSize: 'a4',
  practicePart: 'S',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: defaultPreferences,
  reducers: {
    changePreferences: (
      preferences,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...preferences,
      ...action.payload,
    }),
  },
});

export const { changePreferences } = preferencesSlice.actions;

export async function loadPreferences(
  storage: Storage,
): Promise<Partial<Preferences>> {
  return (await readObject<Preferences>(storage, STORAGE_KEY)) ?? {};
}

export function savePreferences(
  storage: Storage,
  preferences: Preferences,
): Promise<void> {
  return writeObjects(storage, { [STORAGE_KEY]: preferences });
}
