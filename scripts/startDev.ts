import { concurrently } from 'concurrently';

import { DEV_SERVER_COMMAND, getPortEnvironment, readPortBase } from './serverEnvironment';

const DEV_PORT_BASE = 8_000;

const env = getPortEnvironment(readPortBase(DEV_PORT_BASE));

const { result } = concurrently(
  [
    { command: DEV_SERVER_COMMAND, env },
    { command: `expo start dev --go --port ${env.PREVIEW_PORT}` },
  ],
  // Raw mode hands Expo the terminal, which it needs for its QR code and its keys.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
