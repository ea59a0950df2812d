/** React Native streams a form part from the file that it names. */
export async function photoForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
