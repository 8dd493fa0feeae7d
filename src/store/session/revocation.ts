import { changeTokensToRevoke, loadTokensToRevoke } from '../../utils/device/storage/sessionToken';
import { callServer } from '../api/http';

// A token that was signed out stays where tokens are kept until the server has revoked it, and is sent for nothing else.
// None of these rejects, since signing out must work on a device that cannot save.

export function keepToRevoke(token: string): Promise<void> {
  return changeTokensToRevoke((tokens) => [...new Set([...tokens, token])]).catch(() => {});
}

export async function revoke(token: string): Promise<void> {
  const { error } = await callServer({ method: 'POST', url: '/auth/sign-out', data: {} }, token);
  if (error && error.status !== 401) return;
  await changeTokensToRevoke((tokens) => tokens.filter((kept) => kept !== token)).catch(() => {});
}

export async function revokeKeptTokens(): Promise<void> {
  for (const token of await loadTokensToRevoke().catch(() => [])) await revoke(token);
}
