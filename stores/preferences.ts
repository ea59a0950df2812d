import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Units } from '@/i18n/formats';
import { storedAs } from '@/stores/persisted';

/** Choices that belong to this phone rather than to the account. */
type Preferences = { ducking: boolean; spokenDirections: boolean; units: Units };

const { measurementSystem, regionCode } = getLocales()[0];
// Browsers report no measurement system.
const usesMiles = measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US';

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      ducking: true,
      spokenDirections: true,
      units: usesMiles ? 'imperial' : 'metric',
    }),
    storedAs('preferences'),
  ),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
