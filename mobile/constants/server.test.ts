function serverUrl({ release, setting }) {
  const before = { env: process.env.EXPO_PUBLIC_API_URL, dev: __DEV__ };
  process.env.EXPO_PUBLIC_API_URL = setting;
  global.__DEV__ = !release;
  try {
    jest.resetModules();
    return require('./server').SERVER_URL;
  } finally {
    process.env.EXPO_PUBLIC_API_URL = before.env ?? '';
    global.__DEV__ = before.dev;
  }
}

test.each(['http://jobs.example.com', 'jobs.example.com', ''])(
  'a release build refuses the backend "%s"',
  (setting) => {
    expect(() => serverUrl({ release: true, setting })).toThrow('https address in EXPO_PUBLIC_API_URL');
  },
);

test('a release build takes an https backend', () => {
  expect(serverUrl({ release: true, setting: 'https://jobs.example.com/' })).toBe('https://jobs.example.com');
});

test('a development build takes a plain http backend', () => {
  expect(serverUrl({ release: false, setting: 'http://192.0.2.1:4000' })).toBe('http://192.0.2.1:4000');
});
