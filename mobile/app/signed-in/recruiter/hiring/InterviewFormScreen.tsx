import { interviewInput } from '@job-scouting/contract/interviews';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormSection } from '@/components/form/Field';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { proposalTexts as texts } from '@/constants/texts/candidates';
import { interviewTexts } from '@/constants/texts/interviews';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useProposeInterviewMutation } from '@/store/api/interviews';
import { now } from '@/utils/dates';
import { SlotsField } from './SlotsField';

const LENGTHS = [15, 30, 45, 60, 90, 120, 180].map((minutes) => ({
  id: String(minutes),
  label: interviewTexts.length(minutes),
}));

const proposal = interviewInput.refine(({ place, onlineUrl }) => place ?? onlineUrl, {
  path: ['place'],
  error: texts.nowhere,
});

function blankProposal() {
  const nextMorning = new Date(addBusinessDays(now(), 1).setHours(10, 0, 0, 0));
  return { slots: [nextMorning.toISOString()], minutes: '60', place: '', onlineUrl: '' };
}

/** Proposes times for an interview to the seeker of an accepted scout. */
export default function InterviewFormScreen({ route, navigation }: ScreenProps<'InterviewForm'>) {
  const { id } = route.params;
  const [blank] = useState(blankProposal);
  const [propose] = useProposeInterviewMutation();
  const form = useSchemaForm(proposal, blank, { draft: `interview:${id}` });
  const send = form.submit((values, clientId) => propose({ ...values, id, clientId }).unwrap(), {
    toast: texts.sent,
    leave: () => navigation.goBack(),
  });
  return (
    <Screen
      action={
        <Button label={texts.send} icon="paper-plane" busy={form.saving} needsConnection onPress={send} />
      }
    >
      <FormSection title={texts.when}>
        <SlotsField control={form.control} />
        <SelectField control={form.control} name="minutes" label={texts.length} options={LENGTHS} />
      </FormSection>
      <FormSection title={texts.where}>
        <TextField control={form.control} name="place" label={texts.place} />
        <TextField
          control={form.control}
          name="onlineUrl"
          label={texts.link}
          hint={texts.linkHint}
          inputMode="url"
          deps={['place']}
        />
      </FormSection>
      <LeaveGuard form={form} />
    </Screen>
  );
}
