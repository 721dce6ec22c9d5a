import { getPorts } from '../../dev/ports';
import { readPortBase } from '../../scripts/serverEnvironment';

const ports = getPorts(readPortBase());

export const API_URL = `http://localhost:${ports.api}`;
export const STUBS_URL = `http://localhost:${ports.stubs}`;
export const PREVIEW_URL = `http://localhost:${ports.preview}`;
