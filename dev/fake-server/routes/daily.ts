import { Hono } from 'hono';
import { z } from 'zod';
import type { DailyFeature, DailyResult, Page } from '@/services/api/types';
import { getToday, subtractDays } from '../dates';
import { HttpError } from '../errors';
import { requireProfile, type ServerContext, type ServerEnv } from '../http';

const ARCHIVE_DAY_COUNT = 30;

const dailyQuerySchema = z.object({ timeZone: z.string(), date: z.iso.date().optional() });

function parseMemberQuery(context: ServerContext): { today: string; date?: string } {
  if (requireProfile(context).memberNumber === null) {
    throw new HttpError('membership_required', 'profile is not a member');
  }
  const { timeZone, date } = dailyQuerySchema.parse(context.req.query());
  try {
    return { today: getToday(timeZone), date };
  } catch {
    throw new HttpError('validation_error', `timeZone ${timeZone} is not an IANA time zone`);
  }
}

export const dailyRoutes = new Hono<ServerEnv>()
  .get('/daily', context => {
    const { today, date = today } = parseMemberQuery(context);
    const feature = context.var.store.dailyFeatures.find(
      ({ publishDate }) => publishDate === date && publishDate <= today
    );
    return context.json({ date, feature: feature ?? null } satisfies DailyResult);
  })
  .get('/daily/archive', context => {
    const { today } = parseMemberQuery(context);
    const firstDate = subtractDays(today, ARCHIVE_DAY_COUNT);
    const items = context.var.store.dailyFeatures
      .filter(({ publishDate }) => publishDate >= firstDate && publishDate < today)
      .sort((left, right) => right.publishDate.localeCompare(left.publishDate));
    return context.json({ items, nextCursor: null } satisfies Page<DailyFeature>);
  });
