import * as z from 'zod';
import { httpsUrl, instant, instantInput, requiredText, typedCode } from './fields';
import { LIMITS } from './limits';

export const qrCodeInput = z.object({
  source: requiredText(LIMITS.title),
  url: httpsUrl,
  expiresAt: instantInput,
});

/** What anyone who scans a valid code may know before signing in. */
export const validQrCode = z.object({ code: z.string(), source: z.string() });

export const qrCode = validQrCode.extend({
  url: z.string(),
  expiresAt: instant,
  active: z.boolean(),
  createdAt: instant,
  /** The text to put in the picture. */
  link: z.string(),
  signUps: z.int(),
});
export type QrCode = z.output<typeof qrCode>;

export const qrCodeParams = z.object({ code: typedCode });
