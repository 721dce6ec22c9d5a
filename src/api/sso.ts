import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';

import { useServices } from '../services/ServicesContext';
import { generateId } from '../utils/ids';
import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody } from './sendRequest';
import { useTokenMutation } from './useTokenMutation';

/** The one-time code from the browser, and the secret that proves this app asked for it. */
export type SsoGrant = { code: string; verifier: string };

type ProviderOutcome =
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

function readOutcome(returnUrl: string, appState: string, verifier: string): ProviderOutcome {
  const parameters = new URL(returnUrl).searchParams;
  const code = parameters.get('code');
  const error = parameters.get('error');
  if (parameters.get('state') !== appState) return { kind: 'failed' };
  if (code) return { kind: 'granted', grant: { code, verifier } };
  return { kind: error === 'denied' || error === 'email_missing' ? error : 'failed' };
}

/** Opens the provider's page in the system browser, and resolves when the browser closes. */
export function useProviderSignIn() {
  const { authBrowser } = useServices();
  return useApiMutation(async (startUrl: string): Promise<ProviderOutcome> => {
    const verifier = generateId() + generateId();
    const appState = generateId();
    const challenge = await createChallenge(verifier);
    const query = new URLSearchParams({ challenge, appState, returnUri: authBrowser.returnUri });
    const returnUrl = await authBrowser.openAuthSession(`${startUrl}?${query}`);
    return returnUrl ? readOutcome(returnUrl, appState, verifier) : { kind: 'cancelled' };
  });
}

/** With no token in the result, the server has emailed a code to send back as `emailCode`. */
export function exchangeGrant(body: RequestBody<'post', '/auth/sso/exchange'>) {
  return sendRequest('post', '/auth/sso/exchange', { body, retryCount: 0 });
}

export function useExchangeGrant() {
  return useTokenMutation(exchangeGrant);
}
