import { act, fireEvent, screen } from '@testing-library/react-native';
import { createExifJpeg } from '@/services/photos/__tests__/exifFactory';
import { createFakeServices, createProfile, server, type FakeServices } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';
import { openPresetSpot, pressButtons, saveAndWaitForUpload } from './spotSteps';

async function openDetails(services?: FakeServices) {
  const launch = await openPresetSpot(services);
  await pressButtons('Take photo', 'Use photo');
  await screen.findByText('Save spotting');
  return launch;
}

async function openLibraryDetails(exif: Parameters<typeof createExifJpeg>[0]) {
  const launch = await openPresetSpot();
  launch.services.photoPicker.photo = { bytes: createExifJpeg(exif) };
  await pressButtons('Choose from library', 'Use photo');
  return launch;
}

describe('saving a spotting', () => {
  it('takes three taps after "Spot this", and sends the rounded position', async () => {
    await openDetails();

    expect(await saveAndWaitForUpload()).toMatchObject({
      typeId: 'lenticularis',
      country: 'GB',
      lat: 54.601,
      lon: -3.135,
    });
  });

  it('sends the trimmed note with the first tap, while its field has the focus', async () => {
    await openDetails();
    await fireEvent(screen.getByLabelText('Note'), 'focus');
    await fireEvent.changeText(screen.getByLabelText('Note'), ' Over Skiddaw ');

    expect(await saveAndWaitForUpload()).toMatchObject({ note: 'Over Skiddaw' });
  });

  it('counts the note in code points and refuses the 281st', async () => {
    await openDetails();

    await fireEvent.changeText(screen.getByLabelText('Note'), '🌈'.repeat(281));
    await pressButtons('Save spotting');

    expect(screen.getByText('281 / 280')).toBeOnTheScreen();
    expect(await screen.findByText('Keep your note to 280 characters.')).toBeOnTheScreen();
  });

  it('keeps it on the device while offline', async () => {
    const { services } = await openDetails();
    await act(() => services.networkMonitor.setIsOnline(false));

    await pressButtons('Save spotting');

    expect(await screen.findByText('Saved. Upload when back online.')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /^Lenticularis, .*Pending$/ })
    ).toBeOnTheScreen();
    expect(server.getRequests('PUT /spottings/:id')).toEqual([]);
  });

  it('shows an error and no "Saved" toast on a full disk, and keeps the draft', async () => {
    const { services } = await openDetails();
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Over Skiddaw');
    services.fileStorage.isDiskFull = true;

    await pressButtons('Save spotting');

    expect(await screen.findByText(/^Couldn't save your spotting/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved/)).toBeNull();
    services.fileStorage.isDiskFull = false;
    expect(await saveAndWaitForUpload()).toMatchObject({ note: 'Over Skiddaw' });
  });
});

describe('the place and time', () => {
  it.each([
    ['is denied', ({ location }: FakeServices) => location.setPermission('requestable', 'blocked')],
    ['is switched off or times out', ({ location }: FakeServices) => (location.coordinates = null)],
  ])('opens the country picker when location %s', async (_case, arrangeLocation) => {
    const services = createFakeServices();
    arrangeLocation(services);
    const { user } = await openPresetSpot(services);
    await pressButtons('Take photo', 'Use photo');

    await user.press(await screen.findByRole('radio', { name: 'Albania' }));

    expect(await saveAndWaitForUpload()).toMatchObject({ country: 'AL', lat: null });
  });

  it('opens the country picker on iOS only after the type picker has gone', async () => {
    const { user } = await renderApp({ signedInAs: createProfile() });
    await user.press(screen.getByRole('tab', { name: 'Spot' }));
    await pressButtons('Choose from library', 'Use photo', 'I know what it is');
    const { onDismiss } = screen.getByLabelText('What did you see?').props;
    await pressButtons(/^Cumulus\./);
    await screen.findByText('Save spotting');
    expect(screen.queryByText('Where was this?')).toBeNull();

    await act(() => onDismiss());

    expect(screen.getByText('Where was this?')).toBeOnTheScreen();
  });

  it("uses a library photo's own time and position", async () => {
    const coordinates = { lat: 39.051344, lon: -94.288772 };
    await openLibraryDetails({ time: '2021:04:11 23:30:00', offset: '-05:00', coordinates });

    expect(await saveAndWaitForUpload()).toMatchObject({
      takenAt: '2021-04-11T23:30:00-05:00',
      country: 'US',
      lat: 39.051,
    });
  });

  it.each([
    ['no position', undefined],
    ['the position 0,0', { lat: 0, lon: 0 }],
  ])(
    "asks for the country of a photo with %s, and sends none of the phone's",
    async (_case, coordinates) => {
      const { user } = await openLibraryDetails({ time: '2003:10:06 15:38:55', coordinates });

      await user.press(await screen.findByRole('radio', { name: 'Albania' }));

      expect(await saveAndWaitForUpload()).toMatchObject({ country: 'AL', lat: null, lon: null });
    }
  );

  it('drops the position when the user chooses another country', async () => {
    const { user } = await openDetails();

    await pressButtons('Country: United Kingdom');
    await user.press(await screen.findByRole('radio', { name: 'Albania' }));

    expect(await saveAndWaitForUpload()).toMatchObject({ country: 'AL', lat: null });
  });

  it('keeps the offset and the date when the time is edited', async () => {
    const coordinates = { lat: 39.05, lon: -94.28 };
    await openLibraryDetails({ time: '2021:04:11 23:30:00', offset: '-05:00', coordinates });

    await pressButtons(/^Time:/);
    await fireEvent(await screen.findByLabelText('Time'), 'change', new Date(2000, 0, 1, 18, 5));
    await pressButtons('Done');

    expect(await saveAndWaitForUpload()).toMatchObject({ takenAt: '2021-04-11T18:05:00-05:00' });
  });

  it('refuses a photo whose date is in the future', async () => {
    await openLibraryDetails({ time: '2099:01:01 12:00:00', coordinates: { lat: 53.3, lon: -9 } });

    await pressButtons('Save spotting');

    expect(await screen.findByText(/^That date is in the future/)).toBeOnTheScreen();
  });
});
