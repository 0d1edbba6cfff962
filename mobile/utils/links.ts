/** The host of a secure link, or null for any other address. */
export function secureHost(url: string): string | null {
  try {
    const { protocol, host } = new URL(url);
    return protocol === 'https:' ? host : null;
  } catch {
    return null;
  }
}
