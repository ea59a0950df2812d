import { create } from 'zustand';

/** The height of the footer on show, which a toast must clear. */
export const useFooter = create(() => ({ height: 0 }));
