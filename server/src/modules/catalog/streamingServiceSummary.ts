import {z} from 'zod';
import {streamingServices} from '../../db/schema/catalog.js';

export const streamingServiceIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const streamingServiceSchema = z
  .object({id: z.string(), name: z.string(), logoPath: z.string().nullable()})
  .meta({id: 'StreamingService'});

export type StreamingService = z.infer<typeof streamingServiceSchema>;

export const streamingServiceColumns = {
  id: streamingServices.id,
  name: streamingServices.name,
  logoPath: streamingServices.logoPath,
};
