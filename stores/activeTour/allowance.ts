import dayjs from 'dayjs';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getAllowance, type Allowance } from '@/core/api/tours';
import { FREE_STARTS_PER_MONTH } from '@/core/tours/rules';
import { call } from '@/services/api';
import { storedAs } from '@/stores/persisted';
import { onAccountLeft } from '@/stores/session';

/** The last known allowance, which is what a start with no signal is held against. */
export const useAllowance = create<{ allowance: Allowance | null }>()(
  persist((): { allowance: Allowance | null } => ({ allowance: null }), storedAs('allowance')),
);

export function noteAllowance(allowance: Allowance | null): void {
  useAllowance.setState({ allowance });
}

/** With no signal, the last known one stands. */
export async function refreshAllowance(): Promise<void> {
  await call(getAllowance).then(noteAllowance, () => {});
}

/** Null for a member, and undefined if the server has never said. */
export function knownStartsLeft(
  { allowance } = useAllowance.getState(),
): number | null | undefined {
  if (!allowance || allowance.startsLeft === null) return allowance?.startsLeft;
  return hasLapsed(allowance) ? FREE_STARTS_PER_MONTH : allowance.startsLeft;
}

export function spendStartOffline(): void {
  const { allowance } = useAllowance.getState();
  const startsLeft = knownStartsLeft();
  if (!allowance || !startsLeft) return;
  const nextReset = () => dayjs(allowance.resetsAt).add(1, 'month').toISOString();
  noteAllowance({
    startsLeft: startsLeft - 1,
    resetsAt: hasLapsed(allowance) ? nextReset() : allowance.resetsAt,
  });
}

function hasLapsed({ resetsAt }: Allowance): boolean {
  return Date.now() >= Date.parse(resetsAt);
}

onAccountLeft(() => noteAllowance(null));
