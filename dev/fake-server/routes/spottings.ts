import { Hono } from 'hono';
import { z } from 'zod';
import type { AlbumEntry, Page, Spotting, SpottingInput } from '@/services/api/types';
import { HttpError } from '../errors';
import { insertSpotting } from '../factories';
import {
  assertCountryCode,
  createSortKey,
  createTextSchema,
  paginate,
  parseBody,
  requireProfile,
  type ServerEnv,
} from '../http';
import { getThumbUrl, serializeSpotting, serializeSpottingDetail } from '../serializers';
import { deleteSpotting, findPublishedSpottings, getOwnSpotting } from '../spottings';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

function createCoordinateSchema(maxDegrees: number) {
  return z
    .number()
    .min(-maxDegrees)
    .max(maxDegrees)
    .transform(degrees => Number(degrees.toFixed(3)))
    .nullable()
    .default(null);
}

const typeChangeSchema = z.object({ typeId: z.string() });
const spottingInputSchema = typeChangeSchema
  .extend({
    takenAt: z.iso.datetime({ offset: true }),
    country: z.string().length(2),
    lat: createCoordinateSchema(90),
    lon: createCoordinateSchema(180),
    note: createTextSchema(0, 280)
      .nullish()
      .transform(note => note || null),
  })
  .refine(
    ({ lat, lon }) => (lat === null) === (lon === null),
    'lat and lon must be given together'
  ) satisfies z.ZodType<SpottingInput>;

export const spottingRoutes = new Hono<ServerEnv>()
  .get('/spottings', context => {
    const { store } = context.var;
    const { state, typeId } = context.req.query();
    const spottings = findPublishedSpottings(store, requireProfile(context).id).filter(
      item => (!state || item.state === state) && (!typeId || item.typeId === typeId)
    );
    const page = paginate(context, spottings, item => createSortKey(item.takenAt, item.id));
    const items = page.items.map(item => serializeSpotting(store, item));
    return context.json({ ...page, items } satisfies Page<Spotting>);
  })
  .get('/spottings/:id', context => {
    const { store } = context.var;
    const spotting = getOwnSpotting(store, context.req.param('id'), requireProfile(context).id);
    return context.json(serializeSpottingDetail(store, spotting));
  })
  .put('/spottings/:id', async context => {
    const { store } = context.var;
    const id = context.req.param('id');
    const ownerId = requireProfile(context).id;
    const input = await parseBody(context, spottingInputSchema);
    store.getFormationType(input.typeId);
    assertCountryCode(input.country);
    if (Date.parse(input.takenAt) > Date.now() + MAX_CLOCK_SKEW_MS) {
      throw new HttpError('taken_at_in_future', `takenAt ${input.takenAt} is in the future`);
    }
    const spotting =
      store.spottings.find(item => item.id === id) ??
      insertSpotting(store, { id, ownerId, state: 'uploading', imageKey: null, thumbKey: null });
    if (spotting.ownerId !== ownerId) {
      throw new HttpError('spotting_id_conflict', `spotting ${id} has another owner`);
    }
    if (spotting.state === 'uploading') {
      Object.assign(spotting, input);
    }
    return context.json(serializeSpotting(store, spotting));
  })
  .patch('/spottings/:id', async context => {
    const { store } = context.var;
    const spotting = getOwnSpotting(store, context.req.param('id'), requireProfile(context).id);
    const { typeId } = await parseBody(context, typeChangeSchema);
    if (typeId !== spotting.typeId && spotting.agreeCount + spotting.disagreeCount > 0) {
      throw new HttpError('type_locked', `spotting ${spotting.id} has votes`);
    }
    spotting.typeId = store.getFormationType(typeId).id;
    spotting.updatedAt = store.createTimestamp();
    return context.json(serializeSpotting(store, spotting));
  })
  .delete('/spottings/:id', context => {
    const { store } = context.var;
    const ownerId = requireProfile(context).id;
    const id = context.req.param('id');
    if (store.spottings.some(spotting => spotting.id === id)) {
      deleteSpotting(store, getOwnSpotting(store, id, ownerId));
    }
    return context.body(null, 204);
  })
  .get('/album', context => {
    const { store } = context.var;
    const entries: AlbumEntry[] = findPublishedSpottings(store, requireProfile(context).id)
      .filter(({ state }) => state === 'confirmed')
      .sort((left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt))
      .map(item => ({
        typeId: item.typeId,
        spottingId: item.id,
        thumbUrl: getThumbUrl(store, item),
      }));
    // A later entry replaces an earlier one, which leaves the latest of each type.
    const items = [...new Map(entries.map(entry => [entry.typeId, entry])).values()];
    return context.json({ items });
  });
