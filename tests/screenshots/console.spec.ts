// These tests run beside the app's, so they publish nothing and apply no import.
import { expect } from '../fixtures';
import { captureConsolePage } from '../fixtures/captureConsolePage';
import {
  fillFeature,
  openConsolePage,
  pressAndConfirm,
  pressButton,
  test as consoleTest,
  uploadMemberList,
} from '../fixtures/curatorConsole';

const MEMBER_LIST = [
  'Member no.;Name;Expires',
  '001002;A. Brandt;31.12.2035',
  '002417;C. Doyle;30.06.2036',
  '002418;E. Farah;',
  '002419;G. Holt;31.02.2036',
  'Total;4;',
].join('\r\n');

const test = consoleTest.extend<{ capturePage(name: string, url?: string): Promise<void> }>({
  capturePage: ({ curatorPage, screenshotDirectory }, provide) =>
    provide(async (name, url) => {
      if (url) {
        await curatorPage.goto(url);
      }
      await captureConsolePage(curatorPage, name, screenshotDirectory);
    }),
});

test('console sign-in', async ({ browser, stack, backend, screenshotDirectory }) => {
  const page = await openConsolePage(browser, stack.apiUrl);
  await page.goto('/admin');
  await captureConsolePage(page, 'sign-in', screenshotDirectory);

  await page.getByLabel('E-mail address').fill(backend.createEmail());
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').fill('123456');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await captureConsolePage(page, 'code-refused', screenshotDirectory);
  await page.close();
});

test('console daily features', async ({ curatorPage: page, capturePage }) => {
  await capturePage('calendar', '/admin/daily');
  await capturePage('queue-empty', '/admin/daily/queue');
  await capturePage('spotting-picker', '/admin/daily/spottings');
  await capturePage('feature-new', '/admin/daily/new');

  await fillFeature(page, 'A stack of **lenticularis** holds still while the wind pours through.');
  await expect(page.getByLabel('Phone preview')).toContainText('Shelley');
  await pressButton(page, 'Add to the queue');
  await expect(page.getByText('The feature is in the queue.')).toBeVisible();
  const featureUrl = page.url();
  await capturePage('feature-editor');
  await capturePage('queue', '/admin/daily/queue');

  await page.goto(featureUrl);
  await pressButton(page, 'Unpublish');
  await expect(page.getByText('The feature is a draft again.')).toBeVisible();
  await page.getByLabel('Title').clear();
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Give the artwork’s title.')).toBeVisible();
  await capturePage('feature-error');
  page.on('dialog', dialog => dialog.accept());
  await capturePage('drafts', '/admin/daily/drafts');
});

test('console guide', async ({ curatorPage: page, capturePage }) => {
  await capturePage('photo-types', '/admin/reference-photos');
  await capturePage('photo-gallery', '/admin/reference-photos/cumulus');
  await capturePage('photo-gallery-empty', '/admin/reference-photos/nacreous');
  await capturePage('guide-types', '/admin/guide');
  await capturePage('guide-search-empty', '/admin/guide?q=teapot');
  await capturePage('guide-editor', '/admin/guide/lenticularis');

  await page.getByLabel('Summary').fill('A smooth lens that hangs downwind of a hill.');
  // An outdated version has the effect of another curator's edit, without changing the guide.
  await page.locator('[name=version]').evaluate(input => input.setAttribute('value', '0'));
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Their version', { exact: true })).toBeVisible();
  await capturePage('guide-conflict');
});

test('console members', async ({ curatorPage: page, capturePage }) => {
  await capturePage('members', '/admin/members');

  await uploadMemberList(page, 'Member number,Expiry date\n1001,01/02/2035\n');
  await expect(page.getByText('could have the day or the month first')).toBeVisible();
  await capturePage('import-error');

  await uploadMemberList(page, MEMBER_LIST);
  await expect(page.getByRole('heading', { name: 'Check before you import' })).toBeVisible();
  await capturePage('import-preview');
  await capturePage('import-bad-rows', '/admin/members/import/preview?tab=rejected');
});

test('console reports', async ({ curatorPage: page, capturePage, backend }) => {
  const owner = await backend.createAccount({ displayName: 'Jo Banner' });
  const { id } = await backend.createSpotting(owner, { typeId: 'mamma', note: 'Prints for sale!' });
  for (const report of [
    { subject: 'photo', reason: 'not_their_photo', details: 'It was in the paper last week.' },
    { subject: 'photo', reason: 'spam' },
    { subject: 'spotter', reason: 'spam' },
  ]) {
    await (await backend.createAccount()).http.post(`/spottings/${id}/reports`, report);
  }
  await capturePage('overview', '/admin');
  await capturePage('reports', '/admin/reports');
  await capturePage('report', `/admin/reports/spottings/${id}`);

  await pressButton(page, 'Remove spotting');
  await capturePage('report-confirmation');
  await page.keyboard.press('Escape');
  await pressAndConfirm(page, 'Ban spotter');
  await expect(page.getByText('is banned and signed out')).toBeVisible();
  await capturePage('spotter');
  await capturePage('reports-resolved', '/admin/reports/resolved');
  await capturePage('reports-banned', '/admin/reports/banned');
});

test('console curators, activity and errors', async ({ capturePage }) => {
  await capturePage('curators', '/admin/curators');
  await capturePage('activity', '/admin/activity');
  await capturePage('not-found', '/admin/missing');
});
