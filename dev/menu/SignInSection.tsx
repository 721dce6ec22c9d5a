import { useState } from 'react';

import { SESSION_TOKEN_KEY } from '../../src/stores/sessionStore';
import type { DevEnvironment } from '../DevEnvironment';
import { devServer } from '../devServer';
import { SEEDED_EMAILS, SEEDED_WORKSPACE_NAME, type SeededRole } from '../seededUsers';
import { MenuButton, MenuSection, MenuText } from './menuControls';

const ROLES = Object.keys(SEEDED_EMAILS) as SeededRole[];

type Props = { environment: DevEnvironment };

export default function SignInSection({ environment }: Props) {
  const [status, setStatus] = useState<string>();

  async function signIn(role: SeededRole) {
    setStatus(`Signing in as ${SEEDED_EMAILS[role]}…`);
    try {
      const token = await devServer.signInAsSeededUser(role);
      await environment.services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
      await environment.reloadApp();
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <MenuSection title={SEEDED_WORKSPACE_NAME}>
      {ROLES.map((role) => (
        <MenuButton key={role} label={`Sign in as ${role}`} onPress={() => signIn(role)} />
      ))}
      {status && <MenuText>{status}</MenuText>}
    </MenuSection>
  );
}
