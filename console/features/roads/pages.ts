import type { ConsolePage } from '@/console/shell/pageTypes';

export const roadsPages: ConsolePage[] = [];
