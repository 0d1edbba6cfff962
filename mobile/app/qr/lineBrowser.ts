/** Only the web build can find itself inside LINE. */
export function reopenOutsideLine(_qrCode: string): void {}
