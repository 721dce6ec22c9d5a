/** The users that the server's dev entry seeds, by their role in the main workspace. */
export const SEEDED_EMAILS = {
  owner: 'owner@sadu.example',
  manager: 'manager@sadu.example',
  staff: 'staff@sadu.example',
} as const;

export type SeededRole = keyof typeof SEEDED_EMAILS;

export const SEEDED_WORKSPACE_NAME = 'Sadu Events';
