import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Options for zustand's `persist`. A change of shape needs a higher version and a `migrate`. */
export function storedAs<State>(name: string) {
  return { name, version: 1, storage: createJSONStorage<State>(() => AsyncStorage) };
}
