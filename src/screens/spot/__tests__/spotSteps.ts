import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices, createProfile, server } from 'dev/testing';
import { renderApp } from 'dev/testing/renderApp';

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
  }
}

/** Opens Spot from the guide's entry for lenticularis, which presets that type. */
export async function openPresetSpot(services = createFakeServices()) {
  const launch = await renderApp({
    signedInAs: createProfile(),
    services,
    initialUrl: 'skyfolio://guide/lenticularis',
  });
  await pressButtons('Spot this');
  return launch;
}

/** Resolves to the record on the backend, once the grid shows the upload. */
export async function saveAndWaitForUpload() {
  await pressButtons('Save spotting');
  await screen.findByRole('button', { name: /, Awaiting votes$/ });
  await waitFor(() => expect(screen.getByText('1 spotting')).toBeOnTheScreen());
  return server.store.spottings[0];
}
