import dotenv from 'dotenv';
import {pickBy} from 'es-toolkit';
import {z} from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const catalogSourceConfigSchema = z.object({
  TMDB_ACCESS_TOKEN: z.string().trim().optional(),
  TMDB_REQUESTS_PER_SECOND: z.coerce.number().positive().default(20),
  TMDB_API_URL: z.url().default('https://api.themoviedb.org/3'),
  TMDB_EXPORT_URL: z.url().default('https://files.tmdb.org/p/exports'),
  WIKIDATA_SPARQL_URL: z.url().default('https://query.wikidata.org/sparql'),
  MAIL_FROM: z.string().optional(),
});

export const jobConfigSchema = databaseConfigSchema.extend(
  catalogSourceConfigSchema.shape,
);

export const listenerConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export const serverConfigSchema = jobConfigSchema.extend({
  ...listenerConfigSchema.shape,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  TMDB_IMAGE_URL: z.url().default('https://image.tmdb.org/t/p'),
});

export type CatalogSourceConfig = z.infer<typeof catalogSourceConfigSchema>;

/** Parses the environment and `.env`; on failure, lists the invalid variables and exits. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  dotenv.config({quiet: true});
  // An empty value means unset: `HOST=` would otherwise listen on every interface.
  const result = schema.safeParse(pickBy(process.env, value => value !== ''));
  if (!result.success) {
    console.error(
      `Invalid environment (see .env.example):\n${z.prettifyError(result.error)}`,
    );
    process.exit(1);
  }
  return result.data;
}
