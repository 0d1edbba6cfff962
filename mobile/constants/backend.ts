/** Tokens and names travel to this address, so a release build takes nothing but https. */
export function releaseBackend(address: string | undefined): string {
  if (address && /^https:\/\/[^/]/i.test(address)) return address;
  throw new Error(
    `A release build needs an https address in EXPO_PUBLIC_API_URL, and got: ${address || 'nothing'}`,
  );
}
