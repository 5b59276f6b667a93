import { Hono } from 'hono';
import { z } from 'zod';
import type { Outcome, Page } from '@/services/api/types';
import { createSortKey, paginate, parseBody, requireProfile, type ServerEnv } from '../http';
import { serializeOutcome } from '../serializers';

const readRequestSchema = z.object({ ids: z.array(z.string()) });

export const outcomeRoutes = new Hono<ServerEnv>()
  .get('/outcomes', context => {
    const profileId = requireProfile(context).id;
    const { role, unread } = context.req.query();
    const outcomes = context.var.store.outcomes.filter(
      outcome =>
        outcome.profileId === profileId &&
        (!role || outcome.role === role) &&
        (unread !== 'true' || !outcome.isRead)
    );
    const page = paginate(context, outcomes, item => createSortKey(item.createdAt, item.id));
    return context.json({
      ...page,
      items: page.items.map(serializeOutcome),
    } satisfies Page<Outcome>);
  })
  .post('/outcomes/read', async context => {
    const profileId = requireProfile(context).id;
    const { ids } = await parseBody(context, readRequestSchema);
    for (const outcome of context.var.store.outcomes) {
      if (outcome.profileId === profileId && ids.includes(outcome.id)) {
        outcome.isRead = true;
      }
    }
    return context.body(null, 204);
  });
