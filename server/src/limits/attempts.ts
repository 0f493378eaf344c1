import ipaddr from 'ipaddr.js';
import type { Context, UserContext } from '../context';
import { defineStatement } from '../db/statements';
import { hashToken } from '../services/tokens';
import type { RateLimitName } from './limits';

type CounterKey = [name: RateLimitName, key: string];

/** The route input of a signed-out request about an email address, or about a ticket for one. */
interface Attempt {
  request: { ip: string | undefined };
  body: { email: string } | { ticket: string };
}

/** One IPv6 subscriber controls a whole /64, so its addresses share a key. */
function getIpKey(ip = ''): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Never reads the users table, so no limit depends on whether the address has an account. */
async function getEmailKey({ db }: Context, body: Attempt['body']): Promise<string> {
  if (!('ticket' in body)) return body.email;
  const ticketHash = hashToken(body.ticket);
  const verification = await db.models.Verification.findOne({ where: { ticketHash } });
  return verification?.email ?? ticketHash;
}

/** Every name+tag@host is delivered to the mailbox of name@host. */
function getMailboxKey(email: string): string {
  return email.replace(/\+[^@]*/, '');
}

/** Never rejects, because a failed refund must not replace the request's own result. */
async function refundAll({ limiter, logger }: Context, counterKeys: CounterKey[]): Promise<void> {
  try {
    for (const [name, key] of counterKeys) await limiter.rates[name].refund(key);
  } catch (error) {
    logger.warn({ err: error }, 'Rate limit refund failed');
  }
}

/** A request that one limit refuses counts against none of the others. */
async function consumeAll(context: Context, counterKeys: CounterKey[]): Promise<void> {
  for (const [index, [name, key]] of counterKeys.entries()) {
    try {
      await context.limiter.rates[name].consume(key);
    } catch (error) {
      await refundAll(context, counterKeys.slice(0, index));
      throw error;
    }
  }
}

/** Counts first and refunds a success, so that concurrent guesses cannot exceed the limit. */
async function limitGuess<Result>(
  context: Context,
  counterKeys: CounterKey[],
  checkGuess: () => Promise<Result>,
): Promise<Result> {
  await consumeAll(context, counterKeys);
  const result = await checkGuess();
  await refundAll(context, counterKeys);
  return result;
}

/** Runs `checkGuess` unless it has failed too often for the attempt's email or IP address. */
export async function limitSignedOutGuess<Result>(
  context: Context,
  secretKind: 'password' | 'code',
  { request, body }: Attempt,
  checkGuess: () => Promise<Result>,
): Promise<Result> {
  const ip = getIpKey(request.ip);
  const email = await getEmailKey(context, body);
  const counterKeys: CounterKey[] = [
    ['guessesByIp', ip],
    [`${secretKind}GuessesByEmailAndIp`, `${email} ${ip}`],
    [`${secretKind}GuessesByEmail`, email],
  ];
  return limitGuess(context, counterKeys, checkGuess);
}

/** Runs `checkGuess` unless it has failed too often for the viewer. */
export function limitViewerGuess<Result>(
  context: UserContext,
  secretKind: 'password' | 'joinCode',
  checkGuess: () => Promise<Result>,
): Promise<Result> {
  return limitGuess(context, [[`${secretKind}GuessesByUser`, context.viewer.id]], checkGuess);
}

/** Runs `sendMail` unless the attempt's email or IP address has caused too many mails. */
export async function limitMail<Result>(
  context: Context,
  { request, body }: Attempt,
  sendMail: () => Promise<Result>,
): Promise<Result> {
  const ip = getIpKey(request.ip);
  const mailbox = getMailboxKey(await getEmailKey(context, body));
  await consumeAll(context, [
    ['mailsByIp', ip],
    ['mailsByEmailAndIp', `${mailbox} ${ip}`],
    ['mailsByEmail', mailbox],
  ]);
  return sendMail();
}

/** Discards the guesses at a replaced password. Never rejects, since the reset has committed. */
export async function resetPasswordGuesses(
  { limiter, logger }: Context,
  { ip }: Attempt['request'],
  email: string,
): Promise<void> {
  try {
    await limiter.rates.passwordGuessesByEmail.reset(email);
    await limiter.rates.passwordGuessesByEmailAndIp.reset(`${email} ${getIpKey(ip)}`);
  } catch (error) {
    logger.warn({ err: error }, 'Rate limit reset failed');
  }
}

/** Resets the counters that block `email` on every network. Each IP address keeps its own count. */
export async function resetEmailLimits({ limiter }: Context, email: string): Promise<void> {
  await limiter.rates.passwordGuessesByEmail.reset(email);
  await limiter.rates.codeGuessesByEmail.reset(email);
  await limiter.rates.mailsByEmail.reset(getMailboxKey(email));
}

const deleteExpiredStatement = defineStatement('DELETE FROM rate_limits WHERE expire <= $1');

export async function deleteExpiredRateLimits({ db, now }: Context): Promise<void> {
  await db.runStatement(deleteExpiredStatement, [now.getTime()]);
}
