import { usualCurrency } from '@/core/marketplace/money';
import { Refusal } from '@/core/refusal';
import { readProcessorAccounts } from '@/server/payments/accounts';
import { checkProcessor } from '@/server/payments/conformance';

export async function runCheckProcessor(code: string): Promise<void> {
  const country = code.toUpperCase();
  const account = readProcessorAccounts(process.env).get(country);
  if (!account) {
    throw new Refusal(
      400,
      'badSettings',
      `Set PAYMENTS_${country}_URL, _KEY and _SECRET, for the processor's sandbox`,
    );
  }
  const results = checkProcessor(account, {
    currency: usualCurrency(country),
    pay: (checkoutUrl) => console.log(`Pay with a test card that succeeds: ${checkoutUrl}`),
  });
  for await (const { name, problem } of results) {
    console.log(problem ? `FAILED  ${name}: ${problem}` : `passed  ${name}`);
    if (problem) process.exitCode = 1;
  }
}
