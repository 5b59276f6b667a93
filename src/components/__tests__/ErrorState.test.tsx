import { screen } from '@testing-library/react-native';
import { renderComponent } from 'dev/testing';
import { ApiError } from '@/services/api/errors';
import { ErrorState } from '../ErrorState';

it('ErrorState offers Retry after a timeout', async () => {
  const onRetry = jest.fn();
  const error = new ApiError('timeout', 'timeout of 15000ms exceeded');
  const { user } = await renderComponent(<ErrorState error={error} onRetry={onRetry} />);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  expect(onRetry).toHaveBeenCalledTimes(1);
});
