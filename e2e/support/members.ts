import { Account, createUser, type Schemas } from './accounts';

/** A new user who has accepted an invitation to the workspace of `owner`. */
export async function createMember(
  owner: Account,
  role: Schemas['Member']['role'],
  name = 'Omar Test',
): Promise<Account> {
  const user = await createUser(name);
  const invitation = await owner.post('/invitations', { email: user.email, role });
  const { token } = await user.post<Schemas['Token']>(`/me/invitations/${invitation.id}/accept`);
  return new Account(user.email, token);
}
