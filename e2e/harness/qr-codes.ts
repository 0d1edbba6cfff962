import { DAY, shift } from '@job-scouting/contract/time';
import type { startTestServer } from '../../server/src/testing/server';

export const FAIR = { source: 'Spring fair', url: 'https://fair.example/guide' };

export async function createQrCode(server: Awaited<ReturnType<typeof startTestServer>>, changes = {}) {
  const expiresAt = shift(new Date().toISOString(), 7 * DAY);
  return (await server.operator()).post('/operator/qr-codes', { ...FAIR, expiresAt, ...changes });
}
