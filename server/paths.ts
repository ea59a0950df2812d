import { join } from 'node:path';

// This file and the bundles in dist/ are both one folder below the package root.
const ROOT = join(import.meta.dirname, '..');

export const DIST_DIR = join(ROOT, 'dist');
export const STARTER_CONTENT_DIR = join(ROOT, 'content');
export const MIGRATIONS_DIR = join(ROOT, 'server/db/migrations');
