import { expect, test } from '../fixtures';
import {
  chooseCollectionAction,
  getButton,
  getCell,
  pickType,
  saveSpottingOffline,
} from '../fixtures/spotActions';

test('guest and empty states', async ({ page, app, backend, device, captureScreen }) => {
  await app.launch();
  await getButton(page, 'Browse the guide first').click();
  await app.openTab('Collection');
  await expect(page.getByText('Start your collection')).toBeVisible();
  await captureScreen('collection-guest');

  const account = await backend.createAccount();
  await app.launch({ account, url: 'skyfolio://collection' });
  await device.setState({ isAirplaneMode: true });
  await expect(page.getByText('No spottings yet — look up!')).toBeVisible();
  await captureScreen('collection-empty', { isMainScreen: true });
});

test('loading and error states', async ({ page, app, backend, network, captureScreen }) => {
  const spotter = await backend.signInSeeded('spotter');
  await network.failRequests('GET /spottings');
  const releaseList = await network.holdRequests('GET /spottings');
  await app.launch({
    account: spotter,
    url: 'skyfolio://collection',
  });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen('collection-loading');

  await releaseList();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen('collection-error');
});

test('grid, filters, selection and album', async ({ page, app, backend, captureScreen }) => {
  await app.launch({
    account: await backend.signInSeeded('spotter'),
    url: 'skyfolio://collection',
  });
  await expect(page.getByTestId('collection-cell').first()).toBeVisible();
  await captureScreen('collection', { isMainScreen: true });

  await chooseCollectionAction(page, 'Delete');
  await page
    .getByRole('checkbox', { name: /, Confirmed$/ })
    .first()
    .click();
  await page
    .getByRole('checkbox', { name: /, Awaiting votes$/ })
    .first()
    .click();
  await captureScreen('collection-selection', { isMainScreen: true });

  await getButton(page, 'Delete 2 spottings').click();
  await expect(page.getByText('Delete 2 spottings?')).toBeInViewport();
  await captureScreen('collection-delete');

  await getButton(page.getByRole('dialog'), 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Cancel').click();
  await page.getByRole('checkbox', { name: 'Type' }).click();
  await pickType(page, 'Horseshoe vortex');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen('collection-no-match');

  await getButton(page, /Open album$/).click();
  await expect(page.getByRole('heading', { name: 'Album' })).toBeVisible();
  await captureScreen('album', { isMainScreen: true });
});

test('pending uploads', async ({ page, app, backend, device, network, captureScreen }) => {
  await app.launch({ account: await backend.signInSeeded('spotter') });
  await network.failRequests('PUT /spottings/*');
  const releaseUpload = await network.holdRequests('PUT /spottings/*');
  await saveSpottingOffline(page, device, 'Congestus');
  await chooseCollectionAction(page, 'Upload pending');
  await expect(page.getByText('Uploading 1 of 1')).toBeVisible();
  await captureScreen('collection-uploading');

  await releaseUpload();
  await expect(getCell(page, 'Congestus', 'Upload failed')).toBeVisible();
  await saveSpottingOffline(page, device, 'Cumulus');
  await captureScreen('collection-pending', { isMainScreen: true });

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Delete')).toBeInViewport();
  await captureScreen('collection-menu');

  await getButton(page, /^Retry failed/).click();
  for (let attempts = 2; attempts < 5; attempts += 1) {
    await expect(getCell(page, 'Congestus', 'Upload failed')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await chooseCollectionAction(page, 'Retry failed');
  }
  await expect(page.getByText(/contact support/)).toBeVisible();
  await captureScreen('collection-support');

  await getCell(page, 'Congestus', 'Upload failed').click();
  await expect(page.getByText('Try 5 of 5 failed')).toBeVisible();
  await captureScreen('spotting-failed');

  await getButton(page, 'Back').click();
  await getCell(page, 'Cumulus', 'Pending').click();
  await getButton(page, 'Spotting actions').click();
  await expect(getButton(page, 'Delete')).toBeInViewport();
  await captureScreen('spotting-pending-menu');
});

test('spotting detail', async ({ page, app, backend, device, network, captureScreen }) => {
  const account = await backend.createAccount();
  const note = 'Built up over the bay in twenty minutes. Thunder soon after.';
  const [confirmed, disputed, awaiting] = await Promise.all([
    backend.createSpotting(account, { typeId: 'cumulonimbus', lat: 53.271, lon: -9.057, note }),
    backend.createSpotting(account, { typeId: 'altocumulus' }),
    backend.createSpotting(account, { typeId: 'circumzenithal-arc' }),
  ]);
  await Promise.all([
    backend.castVotes(confirmed, ['agree', 'agree', 'agree', 'agree', 'disagree']),
    backend.castVotes(
      disputed,
      ['agree', 'agree', 'disagree', 'disagree', 'disagree'],
      'cirrocumulus'
    ),
  ]);
  await backend.waitForDecision(account, confirmed.id);
  await backend.waitForDecision(account, disputed.id);
  const { data: outcomes } = await account.http.get<{ items: { id: string }[] }>('/outcomes');
  await account.http.post('/outcomes/read', { ids: outcomes.items.map(({ id }) => id) });

  const releaseDetail = await network.holdRequests('GET /spottings/*');
  await app.launch({ account, url: `skyfolio://spottings/${confirmed.id}` });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen('spotting-loading');

  await releaseDetail();
  await expect(page.getByText(/stars earned/)).toBeVisible();
  await captureScreen('spotting-confirmed', { isMainScreen: true });

  await getButton(page, 'Spotting actions').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this spotting?')).toBeInViewport();
  await captureScreen('spotting-delete');

  await app.launch({ url: `skyfolio://spottings/${disputed.id}` });
  await expect(page.getByText('What others saw')).toBeVisible();
  await captureScreen('spotting-disputed');

  await device.openDeepLink(`skyfolio://spottings/${awaiting.id}`);
  await expect(getButton(page, 'Change type')).toBeVisible();
  await captureScreen('spotting-awaiting', { isMainScreen: true });

  await device.openDeepLink(`skyfolio://spottings/${crypto.randomUUID()}`);
  await expect(page.getByText('This spotting has gone')).toBeVisible();
  await captureScreen('spotting-missing');
});
