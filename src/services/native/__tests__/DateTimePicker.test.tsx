import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { setPlatform } from 'dev/testing/device';
import { DateTimePicker } from '../DateTimePicker';

const INITIAL_TIME = new Date(2027, 0, 10, 8, 0);
const CHOSEN_TIME = new Date(2027, 0, 10, 9, 30);

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('passes on the time chosen in the Android dialog', async () => {
  setPlatform('android');
  const onChange = jest.fn();
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) =>
      onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, CHOSEN_TIME)
    );
  await render(
    <DateTimePicker mode="time" label="Time" value={INITIAL_TIME} onChange={onChange} />
  );

  await userEvent.press(screen.getByRole('button', { name: 'Time, 08:00' }));

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
});
