import { Hono } from 'hono';
import { z } from 'zod';
import type { FeedItem, Page, Vote, VoteInput } from '@/services/api/types';
import { createSortKey, paginate, parseBody, requireProfile, type ServerEnv } from '../http';
import { omitField, serializeFeedItem } from '../serializers';
import { getPublishedSpotting } from '../spottings';
import { castVote, hasVoted } from '../voting';
import { isHiddenFrom } from './moderation';

const feedQuerySchema = z.object({ order: z.enum(['newest', 'oldest']).optional() });
const voteInputSchema = z
  .object({
    verdict: z.enum(['agree', 'disagree']),
    typeId: z.string(),
    suggestedTypeId: z.string().nullish(),
  })
  .refine(
    ({ verdict, typeId, suggestedTypeId }) =>
      !suggestedTypeId || (verdict === 'disagree' && suggestedTypeId !== typeId),
    'suggestedTypeId requires verdict=disagree and must differ from typeId'
  ) satisfies z.ZodType<VoteInput>;

export const voteRoutes = new Hono<ServerEnv>()
  .get('/feed', context => {
    const { store } = context.var;
    const viewerId = requireProfile(context).id;
    const { order } = feedQuerySchema.parse(context.req.query());
    const spottings = store.spottings.filter(
      spotting =>
        spotting.state === 'awaiting_votes' &&
        spotting.ownerId !== viewerId &&
        !hasVoted(store, spotting.id, viewerId) &&
        !isHiddenFrom(store, spotting, viewerId)
    );
    const page = paginate(
      context,
      spottings,
      item => createSortKey(item.createdAt, item.id),
      order
    );
    const items = page.items.map(item => serializeFeedItem(store, item));
    return context.json({ ...page, items } satisfies Page<FeedItem>);
  })
  .post('/spottings/:id/votes', async context => {
    const { store } = context.var;
    const voterId = requireProfile(context).id;
    const input = await parseBody(context, voteInputSchema);
    const spotting = getPublishedSpotting(store, context.req.param('id'));
    const vote = castVote(store, spotting, voterId, input);
    return context.json(omitField(vote, 'voterId') satisfies Vote, 201);
  });
