import { Hono } from 'hono';
import { z } from 'zod';
import type { BlockedProfile, Page, ReportInput } from '@/services/api/types';
import { createSortKey, paginate, parseBody, requireProfile, type ServerEnv } from '../http';
import type { SpottingRecord } from '../records';
import { omitField } from '../serializers';
import { getPublishedSpotting } from '../spottings';
import type { Store } from '../store';

const REPORT_COUNT_TO_HIDE = 3;

const reportInputSchema = z.object({
  subject: z.enum(['photo', 'spotter']),
  reason: z.enum(['not_sky', 'offensive', 'not_their_photo', 'spam', 'other']),
  details: z.string().nullish(),
}) satisfies z.ZodType<ReportInput>;

function hasBlocked(store: Store, blockerId: string, profileId: string): boolean {
  return store.blocks.some(block => block.blockerId === blockerId && block.profileId === profileId);
}

export function isHiddenFrom(store: Store, spotting: SpottingRecord, viewerId: string): boolean {
  const reports = store.reports.filter(({ spottingId }) => spottingId === spotting.id);
  const reporterIds = new Set(reports.map(({ reporterId }) => reporterId));
  return (
    reporterIds.has(viewerId) ||
    reporterIds.size >= REPORT_COUNT_TO_HIDE ||
    hasBlocked(store, viewerId, spotting.ownerId) ||
    hasBlocked(store, spotting.ownerId, viewerId)
  );
}

export const moderationRoutes = new Hono<ServerEnv>()
  .post('/spottings/:id/reports', async context => {
    const { store } = context.var;
    const reporterId = requireProfile(context).id;
    const input = await parseBody(context, reportInputSchema);
    const spottingId = getPublishedSpotting(store, context.req.param('id')).id;
    store.reports.push({ ...input, spottingId, reporterId });
    return context.body(null, 204);
  })
  .get('/blocks', context => {
    const blockerId = requireProfile(context).id;
    const blocks = context.var.store.blocks.filter(block => block.blockerId === blockerId);
    const page = paginate(context, blocks, item => createSortKey(item.createdAt, item.profileId));
    const items = page.items.map(block => omitField(block, 'blockerId'));
    return context.json({ ...page, items } satisfies Page<BlockedProfile>);
  })
  .put('/blocks/:profileId', context => {
    const { store } = context.var;
    const blockerId = requireProfile(context).id;
    const { id: profileId, displayName } = store.getProfile(context.req.param('profileId'));
    if (!hasBlocked(store, blockerId, profileId)) {
      store.blocks.push({ blockerId, profileId, displayName, createdAt: store.createTimestamp() });
    }
    return context.body(null, 204);
  })
  .delete('/blocks/:profileId', context => {
    const { store } = context.var;
    const blockerId = requireProfile(context).id;
    store.blocks = store.blocks.filter(
      block => block.blockerId !== blockerId || block.profileId !== context.req.param('profileId')
    );
    return context.body(null, 204);
  });
