import { LEAVE_LINE, qrLink } from '@job-scouting/contract/addresses';
import { SERVER_URL } from '@/constants/server';

/** Read before navigation rewrites the address. A LINE that ignored the request once is not asked again. */
const shouldLeave = /\bLine\//.test(navigator.userAgent) && !location.search.includes(LEAVE_LINE);

/** For a link that was typed, forwarded or printed without the parameter. */
export function reopenOutsideLine(qrCode: string): void {
  if (shouldLeave) location.replace(qrLink(SERVER_URL, qrCode));
}
