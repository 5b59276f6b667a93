import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, createRuntime, renderComponent, server } from 'dev/testing';
import { Text } from '@/components/Text';
import { fetchChangedGuide } from '@/services/api/guide';
import { useFormationType, useGuideSync } from '../useGuide';

function TypeName({ typeId = 'cumulus' }) {
  useGuideSync();
  return <Text>{useFormationType(typeId).name}</Text>;
}

function renameCumulusOnServer(): void {
  server.store.guide.types.find(type => type.id === 'cumulus')!.name = 'Edited cumulus';
}

function createOfflineServices() {
  const services = createFakeServices();
  services.networkMonitor.setIsOnline(false);
  return services;
}

describe('useGuide', () => {
  it('returns the bundled guide on a first launch offline', async () => {
    renameCumulusOnServer();

    await renderComponent(<TypeName />, { services: createOfflineServices() });

    expect(screen.getByText('Cumulus')).toBeOnTheScreen();
  });

  it('refreshes on reconnect', async () => {
    renameCumulusOnServer();
    const { services } = await renderComponent(<TypeName />, { services: createOfflineServices() });

    await act(() => services.networkMonitor.setIsOnline(true));

    expect(await screen.findByText('Edited cumulus')).toBeOnTheScreen();
  });

  it('keeps the guide when the backend fails', async () => {
    server.setFault('GET /guide', { type: 'fail', status: 500 });

    const { runtime } = await renderComponent(<TypeName />);
    await waitFor(() => expect(runtime.queryClient.getQueryState(['guide'])?.status).toBe('error'));

    expect(screen.getByText('Cumulus')).toBeOnTheScreen();
  });

  it('starts the next launch from the refreshed guide', async () => {
    renameCumulusOnServer();
    const { services } = await renderComponent(<TypeName />);
    await screen.findByText('Edited cumulus');

    const { guideStore } = await createRuntime({ services });

    expect(guideStore.getState().guide.types[0]?.name).toBe('Edited cumulus');
  });

  it('has a name for a type that is newer than the stored guide', async () => {
    await renderComponent(<TypeName typeId="cauda" />, { services: createOfflineServices() });

    expect(screen.getByText('New formation')).toBeOnTheScreen();
  });
});

describe('fetchChangedGuide', () => {
  it('returns null while the ETag is current', async () => {
    const { apiClient } = await createRuntime();
    const { signal } = new AbortController();
    const version = await fetchChangedGuide(apiClient, null, signal);

    expect(await fetchChangedGuide(apiClient, version!.etag, signal)).toBeNull();
  });
});
