import { act, screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';

async function showToast(message: string) {
  const { runtime } = await renderComponent(<></>);
  jest.useFakeTimers();
  await act(() => runtime.toastStore.getState().showToast(message));
}

describe('ToastHost', () => {
  it('shows a toast as an alert', async () => {
    await showToast('Saved');

    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  });

  it('hides the toast after four seconds', async () => {
    await showToast('Saved');

    await act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
