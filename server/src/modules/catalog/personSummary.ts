import {z} from 'zod';
import {CREDIT_ROLES, people} from '../../db/schema/catalog.js';

export const creditRoleSchema = z.enum(CREDIT_ROLES).meta({id: 'CreditRole'});

export const personSummarySchema = z
  .object({id: z.int(), name: z.string(), profilePath: z.string().nullable()})
  .meta({id: 'PersonSummary'});

export const personSummaryColumns = {
  id: people.id,
  name: people.name,
  profilePath: people.profilePath,
};
