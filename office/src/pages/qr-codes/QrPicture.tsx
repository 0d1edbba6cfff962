import { toCanvas } from 'qrcode';
import { useEffect, useRef } from 'react';
import { Button } from '../../components/Button';
import { Time } from '../../components/Time';
import { Dialog } from '../../dialogs/Dialog';
import type { DialogProps } from '../../dialogs/state';

/** Large enough for a poster, and with the redundancy to survive a crease. */
const PICTURE = { scale: 24, errorCorrectionLevel: 'Q' } as const;

export function QrPicture({ subject: code }: DialogProps<'showQrCode'>) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => void toCanvas(canvas.current, code.link, PICTURE), [code.link]);

  function download() {
    const link = document.createElement('a');
    link.href = canvas.current!.toDataURL();
    link.download = `qr-${code.code}.png`;
    link.click();
  }

  return (
    <Dialog
      title={code.source}
      closeLabel="Close"
      actions={
        <>
          <Button icon="print-outline" onClick={() => print()}>
            Print
          </Button>
          <Button look="main" icon="download-outline" onClick={download}>
            Download
          </Button>
        </>
      }
    >
      <figure className="qr-picture">
        <canvas ref={canvas} role="img" aria-label={`QR code for ${code.source}`} />
        <figcaption>
          <strong>Scan to join Job Scouting</strong>
          <p>
            or type <code>{code.code}</code> under Scan QR in the app
          </p>
          <small>{code.link}</small>
          <small>
            Valid until <Time at={code.expiresAt} />
          </small>
        </figcaption>
      </figure>
    </Dialog>
  );
}
