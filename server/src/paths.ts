import { fileURLToPath } from 'node:url';

// This file and the built bundle lie equally deep, so these hold for both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
