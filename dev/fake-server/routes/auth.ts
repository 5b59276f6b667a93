import { randomInt } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { AuthResult } from '@/services/api/types';
import { HttpError } from '../errors';
import { getBearerToken, parseBody, requireEmail, type ServerEnv } from '../http';
import { serializeProfile } from '../serializers';
import type { Store } from '../store';

const MAX_CODE_ATTEMPTS = 5;

const codeRequestSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });
const verificationSchema = codeRequestSchema.extend({ code: z.string() });
const exchangeSchema = z.object({ code: z.string(), codeVerifier: z.string() });

function signIn(store: Store, email: string): AuthResult {
  if (store.bannedEmails.has(email)) {
    throw new HttpError('account_banned', `${email} is banned`);
  }
  const profile = store.findProfileByEmail(email);
  return {
    token: store.createSession(email),
    profile: profile ? serializeProfile(store, profile) : null,
  };
}

export const authRoutes = new Hono<ServerEnv>()
  .post('/auth/code', async context => {
    const { store } = context.var;
    const { email } = await parseBody(context, codeRequestSchema);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    store.signInCodesByEmail.set(email, { code, attemptCount: 0 });
    store.sendEmail(email, `${code} is your Skyfolio code`, `Your Skyfolio code is ${code}.`);
    return context.body(null, 204);
  })
  .post('/auth/code/verify', async context => {
    const { store } = context.var;
    const { email, code } = await parseBody(context, verificationSchema);
    const record = store.signInCodesByEmail.get(email);
    if (record) {
      record.attemptCount += 1;
    }
    if (record?.code !== code || record.attemptCount > MAX_CODE_ATTEMPTS) {
      throw new HttpError('invalid_code', `code is not valid for ${email}`);
    }
    store.signInCodesByEmail.delete(email);
    return context.json(signIn(store, email));
  })
  .get('/auth/providers', context => context.json({ items: context.var.store.authProviders }))
  .post('/auth/social/exchange', async context => {
    const { store } = context.var;
    const { code } = await parseBody(context, exchangeSchema);
    const email = store.emailsBySocialCode.get(code);
    if (!email) {
      throw new HttpError('invalid_code', 'authorization code is unknown or used');
    }
    store.emailsBySocialCode.delete(code);
    return context.json(signIn(store, email));
  })
  .post('/auth/sign-out', context => {
    requireEmail(context);
    context.var.store.emailsByToken.delete(getBearerToken(context));
    return context.body(null, 204);
  });
