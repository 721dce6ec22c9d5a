export { expect } from '@playwright/test';

export {
  createEmail,
  createOwner,
  createUser,
  server,
  signInAsSeeded,
  type Account,
  type Schemas,
} from './accounts';
export { decodeQrCode, renderPrintJob } from './documents';
export { test } from './fixtures';
export type { Phone } from './Phone';
export { API_URL, STUBS_URL } from './urls';
