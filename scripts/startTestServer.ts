/** Runs the dev server on a freshly seeded database of the port block's own. */
import { spawnSync } from 'node:child_process';

import {
  DEV_SERVER_COMMAND,
  getPortEnvironment,
  getTestDatabaseUrl,
  readPortBase,
} from './serverEnvironment';

const portBase = readPortBase();

const { status } = spawnSync(`${DEV_SERVER_COMMAND} --reset`, {
  shell: true,
  stdio: 'inherit',
  env: {
    LOG_LEVEL: 'WARNING',
    ...process.env,
    ...getPortEnvironment(portBase),
    DATABASE_URL: getTestDatabaseUrl(portBase),
    DEV_HOST: '127.0.0.1',
  },
});

process.exitCode = status ?? 1;
