import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressHardwareBack, server, setAppState, setPlatform } from 'dev/testing';
import { openPresetSpot, pressButtons } from './spotSteps';

const DISCARD_QUESTION = 'Discard this spotting?';
const FIRST_QUESTION = 'Is it a cloud or a trick of the light?';

async function openDetails() {
  setPlatform('android');
  const launch = await openPresetSpot();
  await pressButtons('Take photo', 'Use photo');
  await screen.findByText('Save spotting');
  return launch;
}

describe('Android Back during Spot', () => {
  it('closes a screen that a notification opened, and keeps the step below it', async () => {
    const { services } = await openDetails();
    await act(() => services.links.emitUrl('skyfolio://profile'));
    await screen.findByRole('heading', { name: 'Profile' });

    await pressHardwareBack();

    expect(await screen.findByText('Save spotting')).toBeOnTheScreen();
  });

  it('closes an open sheet and stays on the step', async () => {
    await openDetails();
    await pressButtons(/^Time:/);
    await screen.findByText('When was this?');

    await pressHardwareBack();

    await waitFor(() => expect(screen.queryByText('When was this?')).toBeNull());
    expect(screen.getByText('Save spotting')).toBeOnTheScreen();
  });

  it('goes back one question', async () => {
    await openDetails();
    await pressButtons('Not sure? Help me identify it', /^A cloud/);

    await pressHardwareBack();

    expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  it('returns to the crop and keeps the note', async () => {
    await openDetails();
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Over Skiddaw');

    await pressHardwareBack();
    await pressButtons('Use photo');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Over Skiddaw');
  });

  it('asks before it discards the photo', async () => {
    await openDetails();

    await pressHardwareBack();
    await pressHardwareBack();

    expect(await screen.findByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });
});

describe('closing Spot with a draft', () => {
  it('stays after "Keep editing"', async () => {
    await openDetails();

    await pressButtons('Close', 'Keep editing');

    await waitFor(() => expect(screen.queryByText(DISCARD_QUESTION)).toBeNull());
    expect(screen.getByText('Save spotting')).toBeOnTheScreen();
  });

  it('leaves after "Discard"', async () => {
    await openDetails();

    await pressButtons('Close', 'Discard');

    await waitFor(() => expect(screen.queryByText('Save spotting')).toBeNull());
  });
});

describe('the helper', () => {
  it('asks for a type when none of its candidates is chosen', async () => {
    await openDetails();

    await pressButtons('Not sure? Help me identify it', /^A cloud/, /^Low/, /^Heap/, 'Not sure');
    await pressButtons('Save spotting');

    expect(await screen.findByText('Choose the one that matches best.')).toBeOnTheScreen();
  });
});

describe('a session that ends during Spot', () => {
  it('returns to Sign-in without a crash or a question', async () => {
    await openDetails();
    server.setFault('GET /me', { type: 'fail', status: 401 });

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByText(DISCARD_QUESTION)).toBeNull();
  });
});
