import { randomInt } from 'node:crypto';

import { and, desc, eq, gt, lt } from 'drizzle-orm';

import { CODE_LENGTH } from '@/core/api/accounts';
import { Refusal } from '@/core/refusal';
import { DAY_MS, HOUR_MS, isoAfter, MINUTE_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { lockUntilCommit } from '@/server/db/database';
import { signInCodes } from '@/server/db/schema/accounts';
import { isSameSecret, seal } from '@/server/secrets';

const CODE_LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

export async function sendCode(ctx: Context, contact: string, unlimited: boolean): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const contactHash = seal(ctx, 'contact', contact);
  await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, contactHash);
    const recent = await tx.$count(
      signInCodes,
      and(
        eq(signInCodes.contactHash, contactHash),
        gt(signInCodes.createdAt, isoAfter(ctx.now(), -HOUR_MS)),
      ),
    );
    if (recent >= CODES_PER_HOUR && !unlimited) {
      throw new Refusal(429, 'tooManyCodes', 'Too many codes were requested. Try again in an hour');
    }
    const codeHash = seal(ctx, 'code', contact, code);
    await tx
      .insert(signInCodes)
      .values({ contactHash, codeHash, triesLeft: TRIES_PER_CODE, createdAt: ctx.now() });
  });
  await ctx.courier.send(contact, {
    subject: 'Your Wine Tour Guide code',
    text: `${code} is your Wine Tour Guide sign-in code. It works for ${CODE_LIFE_MINUTES} minutes.`,
  });
  return code;
}

/** Only the newest code counts, and only once. */
export async function spendCode(ctx: Context, contact: string, code: string): Promise<void> {
  const contactHash = seal(ctx, 'contact', contact);
  // Returned rather than thrown, since a rollback would hand the try back.
  const refusal = await ctx.db.transaction(async (tx) => {
    await lockUntilCommit(tx, contactHash);
    const [newest] = await tx
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.contactHash, contactHash))
      .orderBy(desc(signInCodes.id))
      .limit(1);
    if (
      !newest?.triesLeft ||
      newest.createdAt <= isoAfter(ctx.now(), -CODE_LIFE_MINUTES * MINUTE_MS)
    ) {
      return new Refusal(400, 'codeExpired', 'That code is no longer valid. Ask for a new one');
    }
    const isRight = isSameSecret(seal(ctx, 'code', contact, code), newest.codeHash);
    await tx
      .update(signInCodes)
      .set({ triesLeft: isRight ? 0 : newest.triesLeft - 1 })
      .where(eq(signInCodes.id, newest.id));
    return isRight ? undefined : new Refusal(400, 'wrongCode', 'That code is not right');
  });
  if (refusal) throw refusal;
}

export async function forgetOldCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.createdAt, isoAfter(ctx.now(), -DAY_MS)));
}
