import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';

import type { Services } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import { generateId } from '../utils/ids';
import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody } from './sendRequest';
import { useTokenMutation } from './useTokenMutation';

const PENDING_ATTEMPT_KEY = 'sso-pending-attempt';

type SignInAttempt = { appState: string; verifier: string };

/** The one-time code from the browser, and the secret that proves this app asked for it. */
export type SsoGrant = { code: string; verifier: string };

export type ProviderOutcome =
  | { kind: 'granted'; grant: SsoGrant }
  | { kind: 'cancelled' | 'denied' | 'email_missing' | 'failed' };

/** The URL that starts single sign-on; null until the server confirms that it has a provider. */
export function useSsoStartUrl(): string | null {
  return useApiQuery('/auth/sso', {}, { isPersisted: false }).data?.startUrl ?? null;
}

async function createChallenge(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function readOutcome(returnUrl: string, { appState, verifier }: SignInAttempt): ProviderOutcome {
  const parameters = new URL(returnUrl).searchParams;
  const code = parameters.get('code');
  const error = parameters.get('error');
  if (parameters.get('state') !== appState) return { kind: 'failed' };
  if (code) return { kind: 'granted', grant: { code, verifier } };
  return { kind: error === 'denied' || error === 'email_missing' ? error : 'failed' };
}

/** Opens the provider's page in the system browser, and resolves when the browser closes. */
export function useProviderSignIn() {
  const { authBrowser, secureStorage } = useServices();
  return useApiMutation(async (startUrl: string): Promise<ProviderOutcome> => {
    const verifier = generateId() + generateId();
    const appState = generateId();
    const challenge = await createChallenge(verifier);
    const query = new URLSearchParams({ challenge, appState, returnUri: authBrowser.returnUri });
    const attempt: SignInAttempt = { appState, verifier };
    await secureStorage.setItem(PENDING_ATTEMPT_KEY, JSON.stringify(attempt));
    try {
      const returnUrl = await authBrowser.openAuthSession(`${startUrl}?${query}`);
      return returnUrl ? readOutcome(returnUrl, attempt) : { kind: 'cancelled' };
    } finally {
      await secureStorage.removeItem(PENDING_ATTEMPT_KEY);
    }
  });
}

/** The outcome of an attempt during which the system killed the app, or null. It is given once. */
export async function resumeProviderSignIn({
  authBrowser,
  secureStorage,
}: Services): Promise<ProviderOutcome | null> {
  const returnUrl = authBrowser.getLaunchUrl();
  if (!returnUrl) return null;
  const storedAttempt = await secureStorage.getItem(PENDING_ATTEMPT_KEY);
  if (!storedAttempt) return null;
  await secureStorage.removeItem(PENDING_ATTEMPT_KEY);
  return readOutcome(returnUrl, JSON.parse(storedAttempt));
}

/** With no token in the result, the server has emailed a code to send back as `emailCode`. */
export function exchangeGrant(body: RequestBody<'post', '/auth/sso/exchange'>) {
  return sendRequest('post', '/auth/sso/exchange', { body, retryCount: 0 });
}

export function useExchangeGrant() {
  return useTokenMutation(exchangeGrant);
}
