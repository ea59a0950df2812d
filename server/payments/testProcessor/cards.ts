export const LATE_ANSWER_MS = 20_000;

export const TEST_CARDS = {
  succeeds: { number: '4242 4242 4242 4242', label: 'Succeeds' },
  declines: { number: '4000 0000 0000 0002', label: 'Is declined' },
  late: { number: '4000 0000 0000 0077', label: `Succeeds after ${LATE_ANSWER_MS / 1000} seconds` },
  refundFails: { number: '4000 0000 0000 5126', label: 'Succeeds, but its first refund fails' },
} as const;

export type TestCard = keyof typeof TEST_CARDS;

export function testCardFor(typed: string): TestCard | undefined {
  const digits = (text: string) => text.replace(/\D/g, '');
  return (Object.keys(TEST_CARDS) as TestCard[]).find(
    (card) => digits(TEST_CARDS[card].number) === digits(typed),
  );
}
