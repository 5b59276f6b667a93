import { ApiError } from '@/services/api/errors';
import { getErrorMessage } from '../errorMessages';

describe('getErrorMessage', () => {
  it('says that the phone is offline', () => {
    expect(getErrorMessage(new ApiError('offline', 'not sent'))).toMatch(/offline/);
  });

  it('rounds the delay of a rate limit up to minutes', () => {
    const error = new ApiError('rate_limited', 'limit exceeded', { retryAfterSeconds: 61 });

    expect(getErrorMessage(error)).toBe('Too many tries. Please try again in 2 minutes.');
  });

  it.each([new ApiError('internal_error', 'division by zero'), new Error('ENOSPC')])(
    'hides the technical message of %s',
    error => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    }
  );
});
