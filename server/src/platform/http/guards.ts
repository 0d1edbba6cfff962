import type { IncomingMessage, ServerResponse } from 'node:http';
import { BlockList, isIPv6, type Socket } from 'node:net';
import { fault } from '../errors';
import { turnAway } from './listener';
import { securityHeaders } from './security-headers';
import type { Settings } from '../config/settings';

type Guard = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const PREFLIGHT = {
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-max-age': '7200',
};

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Returns whether a request came to one of these proxies over https. */
function forwardedSecurely(ranges: string[]) {
  const proxies = new BlockList();
  for (const [address = '', prefix] of ranges.map((range) => range.split('/'))) {
    if (prefix) proxies.addSubnet(address, Number(prefix), familyOf(address));
    else proxies.addAddress(address, familyOf(address));
  }
  // A proxy sends many requests on one connection, which is looked up once.
  const trusted = new WeakSet<Socket>();
  return ({ socket, headers }: IncomingMessage) => {
    if (!trusted.has(socket)) {
      const { remoteAddress = '' } = socket;
      if (!proxies.check(remoteAddress, familyOf(remoteAddress))) return false;
      trusted.add(socket);
    }
    return String(headers['x-forwarded-proto']).startsWith('https');
  };
}

/** What every request passes first, the socket's included: security headers, the https rule and the CORS list. */
export function createGuards(settings: Settings, publicUrl: string): Record<'http' | 'socket', Guard> {
  const { TRUSTED_PROXIES, TLS_CERT_FILE, CORS_ORIGINS } = settings;
  const headersFor = securityHeaders(settings, publicUrl);
  const isSecure =
    TRUSTED_PROXIES.length > 0 && !TLS_CERT_FILE ? forwardedSecurely(TRUSTED_PROXIES) : () => true;
  const plainHttp = fault(
    'FORBIDDEN',
    `Use ${publicUrl}. A proxy must be in TRUSTED_PROXIES, and send X-Forwarded-Proto: https.`,
  );
  const foreignOrigin = fault('FORBIDDEN', 'This origin is not in CORS_ORIGINS.');

  const http: Guard = (request, response, next) => {
    const { url = '', method, headers } = request;
    for (const [name, value] of headersFor(url)) response.setHeader(name, value);
    // A load balancer checks health on its own behalf.
    if (!isSecure(request) && url !== '/health') return turnAway(response, plainHttp);
    if (CORS_ORIGINS.length > 0) response.setHeader('vary', 'origin');
    if (!headers.origin || !CORS_ORIGINS.includes(headers.origin)) return next();
    response.setHeader('access-control-allow-origin', headers.origin);
    response.setHeader('access-control-expose-headers', 'content-disposition, date');
    if (method !== 'OPTIONS') return next();
    response.writeHead(204, PREFLIGHT);
    response.end();
  };

  // Browsers do not apply CORS to a WebSocket. Phones send no origin, or the address that they dial.
  const socket: Guard = (request, response, next) => {
    const { origin, host } = request.headers;
    const isAllowed =
      !origin || [publicUrl, `http://${host}`, `https://${host}`, ...CORS_ORIGINS].includes(origin);
    http(request, response, isAllowed ? next : () => turnAway(response, foreignOrigin));
  };

  return { http, socket };
}
