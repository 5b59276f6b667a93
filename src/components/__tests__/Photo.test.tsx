import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { Photo } from '../Photo';

const FIRST_URL = 'https://example.com/media/first.jpg?signature=1';
const SECOND_URL = 'https://example.com/media/second.jpg?signature=1';

function getImage() {
  return screen.getByTestId('cached-image', { includeHiddenElements: true });
}

describe('Photo', () => {
  it('mounts a new image view when a recycled cell gets another photo', async () => {
    await renderComponent(<Photo source={{ url: FIRST_URL }} />);
    const firstImage = getImage();

    await screen.rerender(<Photo source={{ url: SECOND_URL }} />);

    expect(getImage()).not.toBe(firstImage);
  });

  it('keeps the image view when only the signature changes', async () => {
    await renderComponent(<Photo source={{ url: FIRST_URL }} />);
    const firstImage = getImage();

    await screen.rerender(<Photo source={{ url: `${FIRST_URL}2` }} />);

    expect(getImage()).toBe(firstImage);
  });

  it('loads a failed photo again on reconnect', async () => {
    const { services } = await renderComponent(<Photo source={{ url: FIRST_URL }} />);
    await act(() => services.networkMonitor.setIsOnline(false));
    await fireEvent(getImage(), 'error');

    await act(() => services.networkMonitor.setIsOnline(true));

    expect(getImage()).toHaveProp('source', expect.objectContaining({ uri: FIRST_URL }));
  });

  it('loads the next photo after one has failed', async () => {
    await renderComponent(<Photo source={{ url: FIRST_URL }} />);
    await fireEvent(getImage(), 'error');

    await screen.rerender(<Photo source={{ url: SECOND_URL }} />);

    expect(getImage()).toHaveProp('source', expect.objectContaining({ uri: SECOND_URL }));
  });
});
