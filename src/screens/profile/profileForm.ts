import * as z from 'zod/mini';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@/config/constants';
import { countCodePoints } from '@/utils/text';

export const profileFormSchema = z.object({
  displayName: z.string().check(
    z.trim(),
    z.refine(
      name => countCodePoints(name) >= MIN_DISPLAY_NAME_LENGTH,
      `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters`
    ),
    z.refine(
      name => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
      `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters`
    )
  ),
  country: z.nullable(z.string()),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
