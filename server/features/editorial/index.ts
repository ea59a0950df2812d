import type { Feature } from '@/server/feature';
import { loadContent } from '@/server/features/editorial/loadContent';

export const editorial: Feature = { routes: [], loadContent };
