import escapeHtml from 'escape-html';

import { palette } from '@/core/look/palette';
import { formatMoney } from '@/core/marketplace/money';
import { TEST_CARDS } from '@/server/payments/testProcessor/cards';
import type { Sale } from '@/server/payments/testProcessor/till';

const STYLE = `
* { box-sizing: border-box }
body { margin: 0; background: ${palette.page}; color: ${palette.text}; font: 16px/1.4 system-ui, sans-serif }
header { background: ${palette.text}; color: ${palette.onBrand}; padding: 12px 16px; text-align: center; font-size: 14px }
main { max-width: 420px; margin: auto; padding: 24px 16px; display: grid; gap: 16px }
h1, h2, p { margin: 0 }
h1 { font: 600 36px/1.2 Georgia, serif; color: ${palette.brand} }
h2, small, .soft { color: ${palette.textSoft}; font-size: 14px }
form, label, section { display: grid; gap: 6px }
form { gap: 14px }
label { font-size: 14px; font-weight: 600 }
.pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px }
input, button { font: inherit; font-size: 16px; width: 100%; min-height: 48px; padding: 8px 14px; border-radius: 12px; color: inherit }
input { border: 1px solid ${palette.outline}; background: ${palette.raised}; font-weight: 400 }
button { border: 0; background: ${palette.card}; cursor: pointer; text-align: left }
button small { display: block }
form button { background: ${palette.brand}; color: ${palette.onBrand}; font-weight: 600; text-align: center; min-height: 52px }
[role=alert] { background: ${palette.dangerWash}; color: ${palette.danger}; padding: 12px 14px; border-radius: 12px }
a { color: ${palette.brand}; padding: 12px; text-align: center; font-weight: 600 }`;

const SCRIPT = `
for (const button of document.querySelectorAll('[data-number]')) {
  button.onclick = () => {
    const { number, expiry, code } = document.forms[0];
    [number.value, expiry.value, code.value] = [button.dataset.number, '12/40', '123'];
  };
}
const left = document.querySelector('time');
const deadline = Date.now() + Number(left.dataset.ms);
(function tick() {
  const seconds = Math.max(0, Math.round((deadline - Date.now()) / 1000));
  left.textContent = Math.floor(seconds / 60) + ':' + String(seconds % 60).padStart(2, '0');
  if (seconds > 0) setTimeout(tick, 1000);
})();`;

export function cardPage(sale: Sale, now: string, problem?: string): string {
  const amount = formatMoney(sale.amountMinor, sale.currency);
  const cards = Object.values(TEST_CARDS).map(
    ({ number, label }) =>
      `<button type="button" data-number="${number}">${number}<small>${label}</small></button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test payment</title>
<style>${STYLE}</style>
<header>Test processor. No money moves: never enter a real card.</header>
<main>
  <div>
    <p>${escapeHtml(sale.description)}</p>
    <h1>${amount}</h1>
    <p class="soft">Seats held for <time data-ms="${Date.parse(sale.expiresAt) - Date.parse(now)}"></time></p>
  </div>
  ${problem ? `<p role="alert">${problem}</p>` : ''}
  <form method="post" autocomplete="off">
    <label>Card number<input name="number" inputmode="numeric" maxlength="23" required></label>
    <div class="pair">
      <label>Expiry<input name="expiry" placeholder="MM/YY" maxlength="7" required></label>
      <label>Security code<input name="code" inputmode="numeric" maxlength="4" required></label>
    </div>
    <button>Pay ${amount}</button>
  </form>
  <section><h2>Tap a test card to fill it in</h2>${cards.join('')}</section>
  <a href="${escapeHtml(sale.returnUrl)}">Back without paying</a>
</main>
<script>${SCRIPT}</script>
</html>`;
}
