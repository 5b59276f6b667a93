import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchDailyArchive, fetchTodaysFeature } from '@/services/api/daily';
import { hasErrorCode } from '@/services/api/errors';
import { useLocalDay } from './useLocalDay';
import { invalidateProfile, useProfileId } from './useProfile';
import { useApiClient } from './useRuntime';

/** Today's feature with the archive. A refusal refreshes the profile, which ends membership. */
export function useDailyQuery() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { date, timeZone } = useLocalDay();
  return useQuery({
    queryKey: ['daily', useProfileId(), date, timeZone],
    async queryFn() {
      try {
        const [today, archive] = await Promise.all([
          fetchTodaysFeature(client, timeZone),
          fetchDailyArchive(client, timeZone),
        ]);
        return { ...today, archive };
      } catch (error) {
        if (hasErrorCode(error, 'membership_required')) {
          await invalidateProfile(queryClient);
        }
        throw error;
      }
    },
  });
}
