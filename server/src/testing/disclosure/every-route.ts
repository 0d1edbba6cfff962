import { pathOf, validRequests, type Samples, type ValidRequest } from '../valid-requests';

type Paths = Parameters<typeof validRequests>[0];
type Turn = 'read' | 'write' | 'undo' | 'delete' | 'leave';

/** Writes that undo something wait for the others, and those that end the account's access go last. */
function turnOf(line: string): Turn {
  if (line.startsWith('GET ')) return 'read';
  if (line.includes('/me/deletion')) return 'delete';
  if (line.includes('sign-out')) return 'leave';
  return /^DELETE |\/(withdraw|decline|end|cancel|unverify|deactivate|suspend|purge)$/.test(line)
    ? 'undo'
    : 'write';
}

const ADMITTED_BY = {
  stranger: ['public'],
  seeker: ['account', 'party', 'seeker'],
  recruiter: ['account', 'party', 'recruiter'],
  operator: ['account', 'operator'],
};

function leavesOf(value: unknown, place = ''): string[] {
  if (typeof value !== 'object' || value === null) return [`${place}=${String(value)}`];
  return Object.entries(value).flatMap(([key, part]) => leavesOf(part, `${place}.${key}`));
}

const MOST_COMBINATIONS = 30;

/** Of too many combinations, those that bring a value not tried yet. */
function eachValueOnce(requests: ValidRequest[]): ValidRequest[] {
  if (requests.length <= MOST_COMBINATIONS) return requests;
  const tried = new Set<string>();
  return requests.filter((request) => {
    const untried = leavesOf(request).filter((leaf) => !tried.has(leaf));
    for (const leaf of untried) tried.add(leaf);
    return untried.length > 0;
  });
}

async function send(url: string, token: string | undefined, request: ValidRequest) {
  const { method, body } = request;
  const path = pathOf(request);
  const response = await fetch(url + path, {
    method,
    redirect: 'manual',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
  });
  return {
    path,
    status: response.status,
    headers: String([...response.headers]),
    text: await response.text(),
  };
}

/** Calls the routes of an OpenAPI document that admit a role, and with `refusals` each other route once. */
export function everyRoute(url: string, paths: Paths, samples: Samples, { refusals = false } = {}) {
  const routes = validRequests(paths, samples)
    .filter(({ line }) => line !== 'GET /openapi.json')
    .map(({ line, requests }) => ({ line, requests: eachValueOnce(requests) }));

  async function call(role: keyof typeof ADMITTED_BY, token: string | undefined, turns: Turn[]) {
    const replies = [];
    for (const turn of turns) {
      for (const { line, requests } of routes.filter((route) => turnOf(route.line) === turn)) {
        const sent = requests.filter(
          ({ access }, index) => ADMITTED_BY[role].includes(access) || (refusals && index === 0),
        );
        for (const request of sent) replies.push({ line, ...(await send(url, token, request)) });
      }
    }
    return replies;
  }
  return { lines: routes.map(({ line }) => line), call };
}
