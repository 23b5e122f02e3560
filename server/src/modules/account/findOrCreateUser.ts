import {randomInt} from 'node:crypto';
import {invariant, sample} from 'es-toolkit';
import type {Queryable} from '../../db/database.js';
import {users} from '../../db/schema/accounts.js';

const DISPLAY_NAME_PREFIXES = [
  'pipoca',
  'claquete',
  'telona',
  'roteiro',
  'poltrona',
  'estreia',
  'projetor',
  'maratona',
  'ingresso',
  'holofote',
];

type NewUser = Partial<typeof users.$inferInsert> & {
  email: string;
  createdAt: Date;
};

function generateDisplayName(): string {
  return `${sample(DISPLAY_NAME_PREFIXES)}${randomInt(1000, 10_000)}`;
}

/** Returns the id of the account with this email; the other fields apply only to a new account. */
export async function findOrCreateUser(
  database: Queryable,
  newUser: NewUser,
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({displayName: generateDisplayName(), ...newUser})
    .onConflictDoUpdate({target: users.email, set: {email: newUser.email}})
    .returning({id: users.id});
  invariant(user, 'the upsert into users returned no row');
  return user.id;
}
