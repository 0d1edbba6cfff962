import { expect, test } from 'vitest';
import { toRequest } from './calls';
import { ENDPOINTS } from './endpoints';

const HEADINGS = {
  public: 'Without a token',
  account: 'Any account',
  party: 'Seekers and recruiters',
  seeker: 'Seekers',
  recruiter: 'Recruiters',
  operator: 'Operators',
};

const INTRODUCTION = `# Endpoints

Every REST call, by who may make it. A running server gives each one's input and reply at \`/openapi.json\`, and
[API](api.md) has the conventions. \`npm run docs:endpoints\` writes this page from \`contract/src/endpoints/\`.
`;

test('docs/endpoints.md lists what the contract declares', async () => {
  const sections = Object.entries(HEADINGS).map(([access, heading]) => {
    const rows = Object.entries(ENDPOINTS)
      .filter(([, declared]) => declared.access === access)
      .map(([endpoint, { summary }]) => `| \`${endpoint}\` | ${summary} |\n`);
    return `## ${heading}\n\n| Call | Does |\n| --- | --- |\n${rows.join('')}`;
  });
  await expect([INTRODUCTION, ...sections].join('\n')).toMatchFileSnapshot('../../docs/endpoints.md');
});

test("each endpoint's params are those in its path", () => {
  for (const [endpoint, { params }] of Object.entries(ENDPOINTS))
    expect(Object.keys(params?.shape ?? {}), endpoint).toEqual(endpoint.match(/(?<=:)\w+/g) ?? []);
});

test('an input is split into path, query and body, and an id stays one segment', () => {
  expect(toRequest('GET /scouts/:id', '../me?x')).toEqual({ method: 'GET', url: '/scouts/..%2Fme%3Fx' });
  expect(toRequest('GET /events/:id/bookings', { id: '7', q: 'A' })).toEqual({
    method: 'GET',
    url: '/events/7/bookings',
    params: { q: 'A' },
  });
  expect(toRequest('PUT /events/:id', { id: '7', title: 'A' })).toEqual({
    method: 'PUT',
    url: '/events/7',
    body: { title: 'A' },
  });
});
