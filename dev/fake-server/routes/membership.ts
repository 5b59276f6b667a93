import { Hono } from 'hono';
import { z } from 'zod';
import { HttpError } from '../errors';
import { parseBody, requireProfile, type ServerEnv } from '../http';
import { serializeProfile } from '../serializers';

const verificationSchema = z.object({ memberNumber: z.string().trim().min(1) });

function normalizeMemberNumber(memberNumber: string): string {
  return memberNumber.replace(/\s/g, '').replace(/^#?0*/, '').toUpperCase();
}

export const membershipRoutes = new Hono<ServerEnv>().post('/membership/verify', async context => {
  const { store } = context.var;
  const profile = requireProfile(context);
  const input = await parseBody(context, verificationSchema);
  const memberNumber = [...store.societyMemberNumbers].find(
    candidate => normalizeMemberNumber(candidate) === normalizeMemberNumber(input.memberNumber)
  );
  if (!memberNumber) {
    throw new HttpError('member_number_not_found', `${input.memberNumber} is not in the list`);
  }
  if (store.profiles.some(other => other !== profile && other.memberNumber === memberNumber)) {
    throw new HttpError('member_number_linked', `${memberNumber} is linked to another profile`);
  }
  profile.memberNumber = memberNumber;
  return context.json(serializeProfile(store, profile));
});
