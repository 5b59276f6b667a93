import { screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { CountryPicker } from '../CountryPicker';

async function searchPicker(query: string) {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  const { user } = await renderComponent(
    <CountryPicker isOpen selectedCode={null} {...callbacks} />
  );
  await user.paste(screen.getByLabelText('Search countries'), query);
  return { user, ...callbacks };
}

describe('CountryPicker', () => {
  it('reports the code of the chosen country and closes', async () => {
    const { user, onSelect, onClose } = await searchPicker('japan');

    await user.press(await screen.findByRole('radio', { name: 'Japan' }));

    expect(onSelect).toHaveBeenCalledWith('JP');
    expect(onClose).toHaveBeenCalled();
  });

  it('says when no country matches', async () => {
    await searchPicker('atlantis');

    expect(screen.getByText('No country found')).toBeOnTheScreen();
  });
});
