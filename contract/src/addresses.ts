/** The phone app's reverse-domain URL scheme. */
export const APP_SCHEME = 'app.jobscouting';

export const APP_PATH = '/app/';
export const OFFICE_PATH = '/office/';
export const SIGNED_IN_PATH = 'signed-in';

/** LINE opens links in a web view of its own, where Google refuses sign-in, unless they have this. */
export const LEAVE_LINE = 'openExternalBrowser=1';

/** What a QR picture holds: a link, so a phone's own camera also leads to sign-up. */
export function qrLink(publicUrl: string, code: string): string {
  return `${publicUrl}${APP_PATH}qr/${code}?${LEAVE_LINE}`;
}

/** The code in a scanned link, or null when the picture is not one of ours. */
export function qrCodeIn(scanned: string): string | null {
  return /\/qr\/([0-9a-z]+)\/?(?:[?#].*)?$/i.exec(scanned.trim())?.[1] ?? null;
}
