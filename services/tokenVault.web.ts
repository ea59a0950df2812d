const KEY = 'sessionToken';

export async function readStoredToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function storeToken(token: string | null): Promise<void> {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
}
