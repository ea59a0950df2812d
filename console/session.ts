import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** Apart from the app's token, so that one browser can be both a traveller and staff. */
export const useStaffSession = create<{ token: string | null }>()(
  persist(() => ({ token: null as string | null }), { name: 'staffSession', version: 1 }),
);
