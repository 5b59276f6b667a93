import { screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { Button } from '../Button';

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    const { user } = await renderComponent(<Button label="Save" onPress={onPress} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each(['isLoading', 'isDisabled'])('ignores a press while %s', async propName => {
    const onPress = jest.fn();
    const { user } = await renderComponent(
      <Button label="Save" onPress={onPress} {...{ [propName]: true }} />
    );

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
