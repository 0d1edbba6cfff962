import type { QrCode } from '@job-scouting/contract/qr';
import { isPast } from 'date-fns';
import { useState } from 'react';
import { operatorApi } from '../api/operator';
import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { Heading } from '../components/Heading';
import { PagedTable } from '../components/PagedTable';
import { Status } from '../components/Status';
import { Time } from '../components/Time';
import { NewQrCode } from './NewQrCode';
import { QrPicture } from './QrPicture';

const works = (code: QrCode) => code.active && !isPast(code.expiresAt);

export function QrCodes() {
  const list = operatorApi.useQrCodesInfiniteQuery();
  const [deactivate] = operatorApi.useDeactivateMutation();
  const [creating, setCreating] = useState(false);
  const [shown, setShown] = useState<QrCode>();

  return (
    <>
      <Heading
        title="QR codes"
        about="Scanning one leads to sign-up, and puts its link in the person’s Inbox."
      >
        <Button look="main" icon="add" onClick={() => setCreating(true)}>
          New QR code
        </Button>
      </Heading>
      <PagedTable
        list={list}
        keyOf={({ code }) => code}
        empty={{
          icon: 'qr-code-outline',
          title: 'No QR codes yet',
          hint: 'Make one for each fair, poster or flyer, to see which brings people in.',
        }}
        columns={{
          Source: ({ source, url }) => (
            <>
              <strong>{source}</strong>
              <small>{url}</small>
            </>
          ),
          Expires: (code) => <Time at={code.expiresAt} />,
          'Sign-ups': (code) => code.signUps,
          Status: (code) =>
            works(code) ? (
              <Status tint="green">Active</Status>
            ) : (
              <Status tint="grey">{code.active ? 'Expired' : 'Deactivated'}</Status>
            ),
          Actions: (code) =>
            works(code) && (
              <div className="actions">
                <Button
                  icon="qr-code-outline"
                  aria-label={`Show ${code.source}`}
                  onClick={() => setShown(code)}
                >
                  Show
                </Button>
                <ConfirmButton
                  verb="Deactivate"
                  subject={code.source}
                  look="danger"
                  act={() => deactivate(code.code)}
                  done={`${code.source} is deactivated.`}
                >
                  <p>Every printed copy stops working, for good. Those who signed up keep their accounts.</p>
                </ConfirmButton>
              </div>
            ),
        }}
      />
      {creating && <NewQrCode onCreated={setShown} onClose={() => setCreating(false)} />}
      {shown && <QrPicture code={shown} onClose={() => setShown(undefined)} />}
    </>
  );
}
