import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {streamingServices} from '../../db/schema/catalog.js';

/** A PostgreSQL regular expression, in which `\y` is a word boundary. */
const FEMININE_NAME_PATTERN =
  '^(Netflix|HBO|Max|Apple TV|MUBI|Crunchyroll|Claro|Filmicca|Reserva Imovision|Pluto TV|TV)\\y';

export const streamingServiceIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const streamingServiceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    nameGender: z.enum(['feminine', 'masculine']).meta({
      id: 'NameGender',
      description:
        'Selects the Portuguese article: "a Netflix", "o Globoplay".',
    }),
    logoPath: z.string().nullable(),
  })
  .meta({id: 'StreamingService'});

export type StreamingService = z.infer<typeof streamingServiceSchema>;

export const streamingServiceColumns = {
  id: streamingServices.id,
  name: streamingServices.name,
  nameGender: sql<StreamingService['nameGender']>`CASE
    WHEN ${streamingServices.name} ~* ${FEMININE_NAME_PATTERN} THEN 'feminine'
    ELSE 'masculine'
  END`,
  logoPath: streamingServices.logoPath,
};
