import { v5 as nameBasedUuid } from 'uuid';

import { NoAnswer } from '@/core/api/client';
import { isRefusal } from '@/core/refusal';
import { listFiles, readText, removeFile, writeText } from '@/services/files';

const FOLDER = 'answers-v1';
const MOST_KEPT = 400;

type Saved<Value> = { savedAt: number; value: Value };

/** Fetches and keeps the answer; when the server cannot be reached, gives the last one kept. */
export async function fetchOrRecall<Value>(
  key: string,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const name = `${FOLDER}/${nameBasedUuid(key, nameBasedUuid.URL)}.json`;
  try {
    const value = await fetchValue();
    // A full disk must not fail a call that worked.
    writeText(name, JSON.stringify({ savedAt: Date.now(), value } satisfies Saved<Value>)).catch(
      () => {},
    );
    return value;
  } catch (error) {
    if (isRefusal(error, 'notFound')) await removeFile(name);
    const saved = error instanceof NoAnswer && (await readSaved<Value>(name));
    if (!saved) throw error;
    return saved.value;
  }
}

export async function forgetSavedAnswers(): Promise<void> {
  await Promise.all((await listFiles(FOLDER)).map(removeFile));
}

export async function trimSavedAnswers(): Promise<void> {
  const names = await listFiles(FOLDER);
  if (names.length <= MOST_KEPT) return;
  const ages = await Promise.all(
    names.map(async (name) => ({ name, at: (await readSaved(name))?.savedAt ?? 0 })),
  );
  const oldest = ages.sort((a, b) => b.at - a.at).slice(MOST_KEPT / 2);
  await Promise.all(oldest.map(({ name }) => removeFile(name)));
}

async function readSaved<Value>(name: string): Promise<Saved<Value> | undefined> {
  const text = await readText(name);
  return text === undefined ? undefined : JSON.parse(text);
}
