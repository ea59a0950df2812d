import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a text file to the share sheet. In a browser it downloads. */
export async function shareFile(fileName: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
