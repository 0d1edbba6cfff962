import { newCompany, type RoleChoiceInput } from '@job-scouting/contract/accounts';
import { requiredText, typedCode } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import * as z from 'zod';

const name = requiredText(LIMITS.name);

/** Only the chosen way's fields are checked and sent. The others keep what was typed in them. */
export const roleForm = z
  .discriminatedUnion('way', [
    z.object({ way: z.literal('seek') }),
    z.object({ way: z.literal('create'), name, company: newCompany }),
    z.object({ way: z.literal('join'), name, invite: typedCode }),
  ])
  .transform(({ way, ...fields }): RoleChoiceInput =>
    way === 'seek' ? { role: 'seeker' } : { role: 'recruiter', ...fields },
  );

export type RoleFormValues = z.input<typeof roleForm>;
