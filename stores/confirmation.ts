import { create } from 'zustand';

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export const useConfirmation = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(
  () => ({ open: null }),
);

/** Asks a yes-or-no question. Close any open sheet first: iOS shows one modal at a time. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean) {
      useConfirmation.setState({ open: null });
      resolve(yes);
    }
    useConfirmation.setState({ open: { ...question, answer } });
  });
}
