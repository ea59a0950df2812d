export type ImportOptions = { data?: string; dryRun?: boolean; json?: boolean };

export async function runImport(_path: string, _options: ImportOptions): Promise<void> {}
