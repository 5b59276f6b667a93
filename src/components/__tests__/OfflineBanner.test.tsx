import { act, screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { OfflineBanner } from '../OfflineBanner';

describe('OfflineBanner', () => {
  it('is absent while online', async () => {
    await renderComponent(<OfflineBanner />);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('appears when the connection drops', async () => {
    const { services } = await renderComponent(<OfflineBanner />);

    await act(() => services.networkMonitor.setIsOnline(false));

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });
});
