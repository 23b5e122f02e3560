import {z} from 'zod';
import {GENDERS} from '../../../db/schema/catalog.js';
import {creditRoleSchema, personSummarySchema} from '../personSummary.js';
import {titleSummarySchema} from '../titleSummary.js';

const filmographyTitleSchema = titleSummarySchema
  .extend({character: z.string().nullable()})
  .meta({id: 'FilmographyTitle'});

const filmographyGroupSchema = z
  .object({
    role: creditRoleSchema,
    titles: z
      .array(filmographyTitleSchema)
      .describe('Newest first; undated titles last.'),
  })
  .meta({id: 'FilmographyGroup'});

export const personDetailsSchema = personSummarySchema
  .extend({
    gender: z.enum(GENDERS).meta({id: 'Gender'}),
    biography: z.string().nullable(),
    birthday: z.iso.date().nullable(),
    deathday: z.iso.date().nullable(),
    birthplace: z.string().nullable(),
    filmography: z
      .array(filmographyGroupSchema)
      .describe('The role with the most titles first.'),
  })
  .meta({id: 'PersonDetails'});

export const birthdaySchema = personSummarySchema
  .extend({
    date: z.iso.date().describe('The next birthday: today or a later date.'),
    age: z.int().describe('The age reached on `date`.'),
  })
  .meta({id: 'Birthday'});

export type PersonDetails = z.infer<typeof personDetailsSchema>;
export type Birthday = z.infer<typeof birthdaySchema>;
