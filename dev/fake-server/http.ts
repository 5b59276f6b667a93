import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { z } from 'zod';
import countryNames from '../../src/assets/countryNames.json';
import { HttpError } from './errors';
import type { FaultInjector } from './faults';
import type { ProfileRecord } from './records';
import type { Store } from './store';

export interface ServerEnv {
  Bindings: HttpBindings;
  Variables: { store: Store; faults: FaultInjector };
}

export type ServerContext = Context<ServerEnv>;

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

const pageQuerySchema = z.object({
  cursor: z.base64url().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function getBearerToken(context: ServerContext): string {
  return context.req.header('Authorization')?.replace(/^Bearer /, '') ?? '';
}

export function requireEmail(context: ServerContext): string {
  const email = context.var.store.emailsByToken.get(getBearerToken(context));
  if (!email) {
    throw new HttpError('unauthorized', 'bearer token is missing or revoked');
  }
  return email;
}

export function requireProfile(context: ServerContext): ProfileRecord {
  const profile = context.var.store.findProfileByEmail(requireEmail(context));
  if (!profile) {
    throw new HttpError('profile_required', 'account has no profile');
  }
  return profile;
}

export async function parseBody<Body>(
  context: ServerContext,
  schema: z.ZodType<Body>
): Promise<Body> {
  return schema.parse(await context.req.json().catch(() => undefined));
}

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length >= minLength && [...text].length <= maxLength, {
      error: `length must be from ${minLength} to ${maxLength}`,
    });
}

export function assertCountryCode(code: string | null | undefined): void {
  if (code && !(code in countryNames)) {
    throw new HttpError('unknown_country', `country ${code} is not an ISO 3166-1 alpha-2 code`);
  }
}

export function createSortKey(time: string, id: string): string {
  return `${new Date(time).toISOString()} ${id}`;
}

/** Keyset pagination: removing a record between two requests skips no other record. */
export function paginate<Item>(
  context: ServerContext,
  items: Item[],
  getSortKey: (item: Item) => string,
  order: 'newest' | 'oldest' = 'newest'
): { items: Item[]; nextCursor: string | null } {
  const { cursor, limit } = pageQuerySchema.parse(context.req.query());
  const cursorKey = cursor && Buffer.from(cursor, 'base64url').toString();
  const isBefore = (left: string, right: string) =>
    order === 'newest' ? left > right : left < right;
  const entries = items
    .map(item => ({ item, key: getSortKey(item) }))
    .filter(({ key }) => !cursorKey || isBefore(cursorKey, key))
    .sort((left, right) => (isBefore(left.key, right.key) ? -1 : 1));
  const lastEntry = entries.length > limit ? entries[limit - 1] : undefined;
  return {
    items: entries.slice(0, limit).map(({ item }) => item),
    nextCursor: lastEntry ? Buffer.from(lastEntry.key).toString('base64url') : null,
  };
}
