export type ReplayOptions = { clips: string; mode: 'drive' | 'bike'; json?: boolean };

export async function runReplay(_trace: string, _options: ReplayOptions): Promise<void> {}
