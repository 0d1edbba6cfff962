const DARK = '#091E60';
const PALE_FROM = 215;
const OPAQUE_FROM = 128;

/** What to put behind a logo's RGBA pixels: white, unless much of its outline would vanish there. */
export function backdropFor(pixels: Buffer): string {
  const isOpaque = (at: number) => pixels.readUInt8(at + 3) >= OPAQUE_FROM;
  let [outline, pale] = [0, 0];
  for (let at = 4; at < pixels.length; at += 4) {
    if (isOpaque(at) === isOpaque(at - 4)) continue;
    const edge = isOpaque(at) ? at : at - 4;
    outline++;
    if (Math.min(...pixels.subarray(edge, edge + 3)) >= PALE_FROM) pale++;
  }
  return pale > outline / 3 ? DARK : 'white';
}
