import {z} from 'zod';
import {unlockedTrophySchema} from '../trophies/schemas.js';

const MAX_DEVICE_TIME_MS = Date.UTC(2200, 0, 1);

/** A time on the device's clock, which can be wrong by years. */
export const deviceTimeSchema = z.iso
  .datetime({offset: true})
  .refine(
    time => Date.parse(time) >= 0 && Date.parse(time) < MAX_DEVICE_TIME_MS,
    'the year must be between 1970 and 2199',
  );

/** An absent time means the server's current time. */
export const optionalEditTimesSchema = z.object({
  updatedAt: deviceTimeSchema.optional(),
  clientTimestamp: deviceTimeSchema.optional(),
});

export const rewardSchema = z
  .object({
    xpGained: z.int(),
    level: z.int().nullable().describe('The new level if it rose, else null.'),
    unlockedTrophies: z.array(unlockedTrophySchema),
  })
  .meta({id: 'Reward'});

export type Reward = z.infer<typeof rewardSchema>;
