import { getToday, subtractDays } from 'dev/fake-server/dates';
import type { DailyFeature } from '@/services/api/types';
import { createAccount, expectError, listItems, type Account } from './support/api';
import { getTarget } from './support/target';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function verifyMembership({ http }: Account, memberNumber: string) {
  return http.post('/membership/verify', { memberNumber });
}

let member: Account;
let memberNumber: string;

beforeAll(async () => {
  [member, memberNumber] = await Promise.all([createAccount(), getTarget().createMemberNumber()]);
  await verifyMembership(member, memberNumber);
});

describe('POST /membership/verify', () => {
  it('ignores spaces, a leading # and leading zeros', async () => {
    const { data } = await verifyMembership(member, ` #00 ${memberNumber}`);

    expect(data).toMatchObject({ isMember: true, memberNumber });
  });

  it('returns 404 for a number that is not in the list', async () => {
    const request = verifyMembership(await createAccount(), 'UNLISTED1');

    await expectError(request, 404, 'member_number_not_found');
  });

  it("returns 409 for another account's number", async () => {
    const request = verifyMembership(await createAccount(), memberNumber);

    await expectError(request, 409, 'member_number_linked');
  });
});

describe('daily features', () => {
  function getDaily(params: { date?: string; timeZone?: string }) {
    return member.http.get('/daily', { params: { timeZone: TIME_ZONE, ...params } });
  }

  it.each(['/daily', '/daily/archive'])('%s returns 403 for a non-member', async url => {
    const { http } = await createAccount();

    await expectError(http.get(`${url}?timeZone=UTC`), 403, 'membership_required');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    "uses today's date in %s",
    async timeZone => {
      const dateBefore = getToday(timeZone);

      const { data } = await getDaily({ timeZone });

      expect([dateBefore, getToday(timeZone)]).toContain(data.date);
    }
  );

  it('returns no feature for a future date', async () => {
    const date = subtractDays(getToday(TIME_ZONE), -2);

    expect((await getDaily({ date })).data).toEqual({ date, feature: null });
  });

  it('returns the feature of an archived date', async () => {
    const [feature] = await listItems<DailyFeature>(member, `/daily/archive?timeZone=${TIME_ZONE}`);

    const { data } = await getDaily({ date: feature!.publishDate });

    expect(data.feature).toMatchObject({ id: feature!.id, caption: feature!.caption });
  });

  it('lists the archive newest first, without today', async () => {
    const features = await listItems<DailyFeature>(member, `/daily/archive?timeZone=${TIME_ZONE}`);

    const dates = features.map(feature => feature.publishDate);
    expect(dates).toEqual([...dates].sort().reverse());
    expect(dates).not.toContain(getToday(TIME_ZONE));
  });

  it('rejects an unknown time zone', async () => {
    await expectError(getDaily({ timeZone: 'Mars/Olympus' }), 400, 'validation_error');
  });
});
