/** Runs the dev server on a freshly seeded database of the port block's own. */
import { concurrently } from 'concurrently';

import {
  DEV_SERVER_COMMAND,
  getPortEnvironment,
  getTestDatabaseUrl,
  readPortBase,
} from './serverEnvironment';

const portBase = readPortBase();
const env = {
  ...getPortEnvironment(portBase),
  DATABASE_URL: getTestDatabaseUrl(portBase),
  DEV_HOST: '127.0.0.1',
};

concurrently([{ command: `${DEV_SERVER_COMMAND} --reset`, env }], { raw: true }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
