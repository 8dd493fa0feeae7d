const KEY = 'sessionToken';

export async function loadToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function clearToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
