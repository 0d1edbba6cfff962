import { flag } from '@job-scouting/contract/fields';
import { useState } from 'react';
import * as z from 'zod';
import { refusalIn } from '../../api/base';
import { companiesApi } from '../../api/companies';
import { Choice } from '../../dialogs/Field';
import { FormDialog, NO_FIELDS } from '../../dialogs/FormDialog';
import type { DialogProps } from '../../dialogs/state';
import { Evidence } from './CompanyParts';

const verifyForm = z.object({ namesake: flag.optional() });

export function VerifyCompany({ subject: company }: DialogProps<'verifyCompany'>) {
  const { id, name } = company;
  const [verify] = companiesApi.useVerifyMutation();
  const [nameTaken, setNameTaken] = useState(false);

  async function act({ namesake }: z.output<typeof verifyForm>) {
    // The name makes the server refuse a company that was renamed after the operator saw it.
    const result = await verify({ id, name, namesake });
    if (refusalIn(result.error)?.code === 'NAME_TAKEN') setNameTaken(true);
    return result;
  }

  return (
    <FormDialog
      title={`Verify ${name}?`}
      verb="Verify"
      look="main"
      schema={verifyForm}
      act={act}
      done={`${name} is verified.`}
    >
      <p>
        Its recruiters will see seekers’ photos, schools and introductions, and can send scouts. Check first
        that the website is this company’s, and that they answer at the work e-mail.
      </p>
      <Evidence company={company} />
      {nameTaken && (
        <div>
          <Choice
            type="checkbox"
            name="namesake"
            value="true"
            label="I checked: it is a different company with the same name"
          />
          <small>If it is the same company, its recruiter should ask a colleague for an invite.</small>
        </div>
      )}
    </FormDialog>
  );
}

export function UnverifyCompany({ subject: { id, name } }: DialogProps<'unverifyCompany'>) {
  const [unverify] = companiesApi.useUnverifyMutation();
  return (
    <FormDialog
      title={`Unverify ${name}?`}
      verb="Unverify"
      look="danger"
      schema={NO_FIELDS}
      act={() => unverify(id)}
      done={`${name} is no longer verified.`}
    >
      <p>
        It can then neither send scouts nor have one accepted. Its events and chats go on, and seekers who
        accepted stay known to it: to stop those, suspend it.
      </p>
    </FormDialog>
  );
}
