import { del, get, keys, set } from 'idb-keyval';

const objectUrls = new Map<string, string>();

export function readText(name: string): Promise<string | undefined> {
  return get<string>(name);
}

export function writeText(name: string, text: string): Promise<void> {
  return set(name, text);
}

export async function keepFile(uri: string, name: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob());
  forgetUrl(name);
}

export async function fileUri(name: string): Promise<string | undefined> {
  const blob = objectUrls.has(name) ? undefined : await get<Blob>(name);
  if (blob) objectUrls.set(name, URL.createObjectURL(blob));
  return objectUrls.get(name);
}

export async function listFiles(folder: string): Promise<string[]> {
  return (await keys<string>()).filter((name) => name.startsWith(`${folder}/`));
}

export async function removeFile(name: string): Promise<void> {
  forgetUrl(name);
  await del(name);
}

function forgetUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}
