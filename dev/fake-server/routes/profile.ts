import { Hono } from 'hono';
import { z } from 'zod';
import type { Page, ProfileInput, StarAward } from '@/services/api/types';
import { insertProfile } from '../factories';
import {
  assertCountryCode,
  createSortKey,
  createTextSchema,
  paginate,
  parseBody,
  requireEmail,
  requireProfile,
  type ServerEnv,
} from '../http';
import type { ProfileRecord } from '../records';
import { omitField, serializeProfile } from '../serializers';
import { deleteSpotting } from '../spottings';
import { findAwards } from '../stars';
import type { Store } from '../store';

const profileInputSchema = z.object({
  displayName: createTextSchema(2, 30),
  country: z.string().length(2).nullish(),
  allowsPhotoReuse: z.boolean().optional(),
}) satisfies z.ZodType<ProfileInput>;

function deleteProfile(store: Store, { id, email }: ProfileRecord): void {
  store.spottings.filter(item => item.ownerId === id).forEach(item => deleteSpotting(store, item));
  store.profiles = store.profiles.filter(profile => profile.id !== id);
  store.blocks = store.blocks.filter(block => block.profileId !== id);
  store.emailsByToken = new Map([...store.emailsByToken].filter(([, owner]) => owner !== email));
}

export const profileRoutes = new Hono<ServerEnv>()
  .get('/me', context => context.json(serializeProfile(context.var.store, requireProfile(context))))
  .put('/me', async context => {
    const { store } = context.var;
    const email = requireEmail(context);
    const input = await parseBody(context, profileInputSchema);
    assertCountryCode(input.country);
    const profile =
      store.findProfileByEmail(email) ?? insertProfile(store, { email, country: null });
    return context.json(serializeProfile(store, Object.assign(profile, input)));
  })
  .get('/me/stars', context => {
    const awards = findAwards(context.var.store, { profileId: requireProfile(context).id });
    const page = paginate(context, awards, award => createSortKey(award.createdAt, award.id));
    const items = page.items.map(award => omitField(award, 'profileId'));
    return context.json({ ...page, items } satisfies Page<StarAward>);
  })
  .post('/me/deletion', context => {
    deleteProfile(context.var.store, requireProfile(context));
    return context.body(null, 202);
  })
  .post('/me/export', context => {
    const { store } = context.var;
    const profile = serializeProfile(store, requireProfile(context));
    store.sendEmail(requireEmail(context), 'Your Skyfolio data', JSON.stringify(profile));
    return context.body(null, 202);
  });
