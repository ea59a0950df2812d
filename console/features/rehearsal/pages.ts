import type { ConsolePage } from '@/console/shell/pageTypes';

export const rehearsalPages: ConsolePage[] = [];
