import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Files go by names like `folder/name.jpg`, never by full paths: iOS moves the sandbox on update.

export async function readText(name: string): Promise<string | undefined> {
  const file = new File(Paths.document, name);
  return file.exists ? file.text() : undefined;
}

/** Written aside and then moved, so that a kill never leaves half a file. */
export async function writeText(name: string, text: string): Promise<void> {
  const partial = new File(Paths.cache, randomUUID());
  partial.write(text);
  partial.moveSync(placeFor(name), { overwrite: true });
}

/** Copies a temporary file, such as a picker's result, to where the system will not purge it. */
export async function keepFile(uri: string, name: string): Promise<void> {
  await new File(uri).copy(placeFor(name), { overwrite: true });
}

/** An address that images, players and uploads can read; undefined if there is no such file. */
export async function fileUri(name: string): Promise<string | undefined> {
  const file = new File(Paths.document, name);
  return file.exists ? file.uri : undefined;
}

export async function listFiles(folder: string): Promise<string[]> {
  const directory = new Directory(Paths.document, folder);
  return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
}

export async function removeFile(name: string): Promise<void> {
  const file = new File(Paths.document, name);
  if (file.exists) file.delete();
}

function placeFor(name: string): File {
  const file = new File(Paths.document, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
