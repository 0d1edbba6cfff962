import { createContext, useContext } from 'react';
import type { Transport } from '@/utils/realtime/transport';

export const TransportContext = createContext<Transport | null>(null);

/** The signed-in session's live link to the server. */
export function useTransport(): Transport {
  const transport = useContext(TransportContext);
  if (!transport) throw new Error('useTransport works only on signed-in screens');
  return transport;
}
