import { createProfile, createRuntime } from 'dev/testing';

describe('at sign-out', () => {
  it("removes the account's queries and keeps the public ones", async () => {
    const profile = createProfile();
    const { queryClient, sessionStore } = await createRuntime({ signedInAs: profile });
    queryClient.setQueryData(['spottings', profile.id], []);
    queryClient.setQueryData(['guide'], {});

    await sessionStore.getState().endSession();

    const queries = queryClient.getQueryCache().getAll();
    expect(queries.map(query => query.queryKey)).toEqual([['guide']]);
  });

  it('cancels the scheduled notifications', async () => {
    const { services, sessionStore } = await createRuntime({ signedInAs: createProfile() });
    const reminder = { id: 'daily', title: 'Daily', body: 'Ready', url: 'skyfolio://daily' };
    await services.notifications.scheduleDailyReminder(reminder, new Date());

    await sessionStore.getState().endSession();

    expect(services.notifications.scheduled).toEqual([]);
  });
});
