import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { DevServerClient } from '../../dev/DevServerClient';
import { SEEDED_EMAILS, type SeededRole } from '../../dev/seededUsers';
import type { components } from '../../src/api/generated/schema';
import { API_URL, STUBS_URL } from './urls';

export type Schemas = components['schemas'];

/** Reads the mail stub and sends requests that need no session. */
export const server = new DevServerClient(API_URL, STUBS_URL);

type RecordWithId = { id: string };

/** A signed-in user. Its methods call the API as that user, and throw on a status outside 2xx. */
export class Account {
  constructor(
    readonly email: string,
    readonly token: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return server.sendRequest('GET', path, { token: this.token });
  }

  post<Result = RecordWithId>(path: string, body: object = {}): Promise<Result> {
    return server.sendRequest('POST', path, { token: this.token, body });
  }

  put<Result = RecordWithId>(path: string, body: object): Promise<Result> {
    return server.sendRequest('PUT', path, { token: this.token, body });
  }

  patch<Result = RecordWithId>(path: string, body: object): Promise<Result> {
    return server.sendRequest('PATCH', path, { token: this.token, body });
  }

  delete(path: string, body?: object): Promise<unknown> {
    return server.sendRequest('DELETE', path, { token: this.token, body });
  }
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@test.example`;
}

/** A new user with a name and no workspace. */
export async function createUser(name = 'Noura Test', email = createEmail()): Promise<Account> {
  const user = new Account(email, await server.signIn(email));
  await user.patch('/me', { name });
  return user;
}

type WorkspaceFields = { name: string; country: string; currency: string; locale: 'ar' | 'en' };

/** A new user who owns a new, empty workspace. */
export async function createOwner(fields: Partial<WorkspaceFields> = {}): Promise<Account> {
  const user = await createUser();
  const { token } = await user.post<{ token: string }>('/workspaces', {
    name: 'Test Co',
    country: 'SA',
    currency: 'SAR',
    locale: 'en',
    ...fields,
  });
  return new Account(user.email, token);
}

/** A new session of a seeded user. Other tests share the seeded records, so leave them unchanged. */
export async function signInAsSeeded(role: SeededRole): Promise<Account> {
  let token = '';
  // A parallel worker that asks for a code for the same email invalidates this worker's code.
  await expect(async () => {
    token = await server.signInAsSeededUser(role);
  }).toPass({ timeout: 30_000 });
  return new Account(SEEDED_EMAILS[role], token);
}
