import { randomUUID } from 'node:crypto';
import { expect, test } from '../fixtures';

test('check 8: the feed omits own spottings and those already voted on', async ({
  page,
  app,
  backend,
}) => {
  const suffix = randomUUID().slice(0, 8);
  const [viewer, judgedOwner, unjudgedOwner] = await Promise.all([
    backend.createAccount({ displayName: `Viewer ${suffix}` }),
    backend.createAccount({ displayName: `Judged ${suffix}` }),
    backend.createAccount({ displayName: `Unjudged ${suffix}` }),
  ]);
  // The excluded spottings are newer, so they would be listed above the expected one.
  await backend.createSpotting(unjudgedOwner);
  await backend.createSpotting(viewer);
  await backend.castVote(viewer, await backend.createSpotting(judgedOwner), 'agree');

  await app.launch({ account: viewer, url: 'skyfolio://community' });

  const cards = page.getByRole('button', { name: suffix });
  const listedBylines = new Set<string>();
  await page
    .getByRole('button', { name: /Judge$/ })
    .first()
    .hover();
  await expect(async () => {
    (await cards.allInnerTexts()).forEach(text => listedBylines.add(text));
    await page.mouse.wheel(0, 300);
    expect([...listedBylines].join()).toContain(`Unjudged ${suffix}`);
  }).toPass({ intervals: [100] });
  expect(listedBylines.size).toBe(1);
});

test('an open Collection changes to "Confirmed" without a refresh', async ({
  page,
  app,
  backend,
}) => {
  const account = await backend.createAccount();
  const spotting = await backend.createSpotting(account);
  await app.launch({ account, url: 'skyfolio://collection' });
  await expect(page.getByRole('button', { name: /Cumulus.*Awaiting votes/ })).toBeVisible();

  await backend.castVotes(spotting, ['agree', 'agree', 'agree', 'disagree', 'disagree']);

  await expect(page.getByRole('button', { name: /Cumulus.*Confirmed/ })).toBeVisible();
  await expect(page.getByText('1 of 58 collected')).toBeVisible();
});

test('the notification of a missed outcome opens the spotting', async ({
  page,
  app,
  backend,
  device,
}) => {
  const account = await backend.createAccount();
  const spotting = await backend.createSpotting(account);
  await backend.castVotes(spotting, Array(5).fill('disagree'), 'congestus');
  await backend.waitForDecision(account, spotting.id);
  await app.launch({ account, device: { notificationPermission: 'granted' } });
  await expect.poll(async () => (await device.getState()).notifications).toHaveLength(1);

  await device.tapNotification((await device.getState()).notifications[0]!.id);

  await expect(page.getByText('Community votes')).toBeVisible();
  await expect(page.getByRole('button', { name: /Congestus/ }).last()).toBeVisible();
});

test('the verdict buttons are whole at 320 wide with 200% text and a 48-point inset', async ({
  page,
  app,
  backend,
}) => {
  const viewport = { width: 320, height: 568 };
  const bottomInset = 48;
  await app.launch({
    account: await backend.createAccount(),
    url: 'skyfolio://community',
    device: { fontScale: 2, bottomInset },
  });
  await page
    .getByRole('button', { name: /Judge$/ })
    .first()
    .click();

  await page.setViewportSize(viewport);

  for (const name of ['Disagree', 'Skip', 'Agree']) {
    const button = page.getByRole('button', { name, exact: true });
    await expect(button).toBeInViewport({ ratio: 1 });
    const { y, height } = (await button.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(viewport.height - bottomInset);
  }
});
