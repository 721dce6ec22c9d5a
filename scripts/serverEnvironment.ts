import { getPorts } from '../dev/ports';

const TEST_PORT_BASE = 18_000;

export const DEV_SERVER_COMMAND = 'poetry -C server run python -m dev';

/** Keeps the Expo CLI from reaching the network or opening anything in a test or in CI. */
export const HEADLESS_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function readPortBase(defaultPortBase = TEST_PORT_BASE): number {
  return Number(process.env.PORT_BASE ?? defaultPortBase);
}

export function getPortEnvironment(portBase: number) {
  const { api, stubs, preview } = getPorts(portBase);
  return { API_PORT: String(api), STUB_PORT: String(stubs), PREVIEW_PORT: String(preview) };
}

/** A database of the port block's own, on the PostgreSQL server that `DATABASE_URL` names. */
export function getTestDatabaseUrl(portBase: number): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/tarhab_e2e_${portBase}`;
  return url.href;
}
