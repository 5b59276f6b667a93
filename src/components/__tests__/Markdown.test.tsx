import { screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { Markdown } from '../Markdown';

describe('Markdown', () => {
  it('opens a web link through the link service', async () => {
    const { user, services } = await renderComponent(
      <Markdown>[Atlas](https://example.com/atlas)</Markdown>
    );

    await user.press(screen.getByText('Atlas'));

    expect(services.links.openUrl).toHaveBeenCalledWith('https://example.com/atlas');
  });

  it('does not open a link with another scheme', async () => {
    const { user, services } = await renderComponent(<Markdown>[Call](tel:123)</Markdown>);

    await user.press(screen.getByText('Call'));

    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  it('shows HTML as text', async () => {
    await renderComponent(<Markdown>{'<b>bold</b>'}</Markdown>);

    expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
  });
});
