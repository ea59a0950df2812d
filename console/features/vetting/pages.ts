import type { ConsolePage } from '@/console/shell/pageTypes';

export const vettingPages: ConsolePage[] = [];
