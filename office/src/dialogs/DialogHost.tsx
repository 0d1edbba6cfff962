import type { ComponentType } from 'react';
import { useSelector } from 'react-redux';
import { CancelEvent, RemoveLogo, RestoreCompany, SuspendCompany } from '../pages/companies/SanctionDialogs';
import { UnverifyCompany, VerifyCompany } from '../pages/companies/VerificationDialogs';
import { PurgeAccount } from '../pages/deletions/PurgeAccount';
import { CreateQrCode, DeactivateQrCode } from '../pages/qr-codes/QrCodeDialogs';
import { QrPicture } from '../pages/qr-codes/QrPicture';
import { ResolveReport } from '../pages/reports/ResolveReport';
import { RemovePhoto, RestoreSeeker, SuspendSeeker } from '../pages/seekers/SanctionDialogs';
import { selectDialog, type DialogName, type DialogProps, type OpenDialog } from './state';

const DIALOGS: { [Name in DialogName]: ComponentType<DialogProps<Name>> } = {
  verifyCompany: VerifyCompany,
  unverifyCompany: UnverifyCompany,
  suspendCompany: SuspendCompany,
  restoreCompany: RestoreCompany,
  removeLogo: RemoveLogo,
  cancelEvent: CancelEvent,
  suspendSeeker: SuspendSeeker,
  restoreSeeker: RestoreSeeker,
  removePhoto: RemovePhoto,
  resolveReport: ResolveReport,
  createQrCode: CreateQrCode,
  showQrCode: QrPicture,
  deactivateQrCode: DeactivateQrCode,
  purgeAccount: PurgeAccount,
};

function NamedDialog<Name extends DialogName>({ open }: { open: OpenDialog<Name> }) {
  const Dialog: ComponentType<DialogProps<Name>> = DIALOGS[open.name];
  return <Dialog subject={open.subject} />;
}

export function DialogHost() {
  const open = useSelector(selectDialog);
  return open && <NamedDialog open={open} />;
}
