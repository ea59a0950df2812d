/** services/files in memory. A kept file's content is the address that it came from. */
export const storedFiles = new Map<string, string>();

export const readText = async (name: string) => storedFiles.get(name);
export const writeText = async (name: string, text: string) => void storedFiles.set(name, text);
export const keepFile = async (uri: string, name: string) => void storedFiles.set(name, uri);
export const fileUri = async (name: string) =>
  storedFiles.has(name) ? `file:///documents/${name}` : undefined;
export const listFiles = async (folder: string) =>
  [...storedFiles.keys()].filter((name) => name.startsWith(`${folder}/`));
export const removeFile = async (name: string) => void storedFiles.delete(name);
