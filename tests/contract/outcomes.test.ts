import { io, type Socket } from 'socket.io-client';
import type { Outcome } from '@/services/api/types';
import {
  createAccount,
  createDecidedSpotting,
  decideSpotting,
  listItems,
  publishSpotting,
} from './support/api';
import { getTarget } from './support/target';

describe('stored outcomes', () => {
  it('tells a voter the result and their own verdict', async () => {
    const { voters, spotting } = await createDecidedSpotting(4);

    expect(await listItems(voters[4]!, '/outcomes?role=voter')).toMatchObject([
      { spottingId: spotting.id, state: 'confirmed', verdict: 'disagree', starsAwarded: 0 },
    ]);
  });

  it('leaves the unread list once it is marked as read', async () => {
    const { owner } = await createDecidedSpotting(5);
    const ids = (await listItems<Outcome>(owner, '/outcomes?unread=true')).map(({ id }) => id);

    await owner.http.post('/outcomes/read', { ids });

    expect(await listItems(owner, '/outcomes?unread=true')).toEqual([]);
    expect(await listItems(owner, '/outcomes')).toMatchObject([{ isRead: true }]);
  });
});

describe('Socket.IO', () => {
  let socket: Socket;
  afterEach(() => socket.close());

  function openSocket(token: string) {
    socket = io(getTarget().apiUrl, { transports: ['websocket'], auth: { token } });
  }

  function waitForEvent(eventName: string) {
    return new Promise(resolve => socket.once(eventName, resolve));
  }

  it('sends the outcome to the owner as spotting_decided', async () => {
    const owner = await createAccount();
    const spotting = await publishSpotting(owner);
    openSocket(owner.token);
    await waitForEvent('connect');
    const event = waitForEvent('spotting_decided');

    await decideSpotting(owner, spotting, 5);

    expect(await event).toEqual({
      id: expect.any(String),
      spottingId: spotting.id,
      typeId: 'cumulus',
      role: 'owner',
      state: 'confirmed',
      verdict: null,
      starsAwarded: 2,
      isFirstOfType: true,
      thumbUrl: expect.any(String),
      isRead: false,
      createdAt: expect.any(String),
    });
  });

  it('refuses a revoked token', async () => {
    const { http, token } = await createAccount();
    await http.post('/auth/sign-out');

    openSocket(token);

    expect(await waitForEvent('connect_error')).toHaveProperty('message', 'unauthorized');
  });
});
