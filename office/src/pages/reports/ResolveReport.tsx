import { REPORT_OUTCOMES, resolveInput } from '@job-scouting/contract/moderation/reports';
import { reportsApi } from '../../api/reports';
import { Choice, Field } from '../../dialogs/Field';
import { FormDialog } from '../../dialogs/FormDialog';
import type { DialogProps } from '../../dialogs/state';
import { OUTCOME_NAMES, reportName } from './ReportParts';

export function ResolveReport({ subject: report }: DialogProps<'resolveReport'>) {
  const [resolve] = reportsApi.useResolveMutation();
  return (
    <FormDialog
      title={`Resolve ${reportName(report)}?`}
      verb="Resolve"
      look="main"
      schema={resolveInput}
      act={(values) => resolve({ id: report.id, ...values })}
      done="The report is resolved."
    >
      <p>
        {report.reporterRole && 'The reporter is told the outcome. '}Resolving does nothing to the reported
        account.
      </p>
      <fieldset>
        <legend>Outcome</legend>
        {REPORT_OUTCOMES.map((outcome) => (
          <Choice
            key={outcome}
            type="radio"
            name="outcome"
            value={outcome}
            label={OUTCOME_NAMES[outcome]}
            defaultValue={report.actedOn ? 'actionTaken' : 'noAction'}
          />
        ))}
      </fieldset>
      <Field
        name="reason"
        type="lines"
        label="Reason (optional)"
        hint="The reporter reads it. The log keeps it for good, so name no person."
      />
    </FormDialog>
  );
}
