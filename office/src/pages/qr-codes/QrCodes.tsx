import type { QrCode } from '@job-scouting/contract/qr';
import { isPast } from 'date-fns';
import { qrCodesApi } from '../../api/qr-codes';
import { Heading } from '../../components/Heading';
import { PagedTable } from '../../components/PagedTable';
import { Status } from '../../components/Status';
import { Time } from '../../components/Time';
import { DialogButton } from '../../dialogs/DialogButton';

const works = (code: QrCode) => code.active && !isPast(code.expiresAt);

export function QrCodes() {
  const list = qrCodesApi.useQrCodesInfiniteQuery();
  return (
    <>
      <Heading
        title="QR codes"
        about="Scanning one leads to sign-up, and puts its link in the person’s Inbox."
      >
        <DialogButton
          label="New QR code"
          look="main"
          icon="add"
          opens={{ name: 'createQrCode', subject: null }}
        />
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
              <small className="clipped" title={url}>
                {url}
              </small>
            </>
          ),
          Code: ({ code }) => <code className="unbroken">{code}</code>,
          Expires: (code) => <Time at={code.expiresAt} />,
          'Sign-ups': (code) => code.signUps,
          Status: (code) =>
            works(code) ? (
              <Status tint="green">Active</Status>
            ) : (
              <Status tint="grey">{code.active ? 'Expired' : 'Deactivated'}</Status>
            ),
          Actions: (subject) =>
            works(subject) && (
              <div className="actions">
                <DialogButton
                  label="Show"
                  icon="qr-code-outline"
                  on={subject.source}
                  opens={{ name: 'showQrCode', subject }}
                />
                <DialogButton
                  label="Deactivate"
                  on={subject.source}
                  opens={{ name: 'deactivateQrCode', subject }}
                />
              </div>
            ),
        }}
      />
    </>
  );
}
