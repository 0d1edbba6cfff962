import { text } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { isBlank } from '@job-scouting/contract/text';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { TextField } from '@/components/form/TextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { FilterPill } from '@/components/ui/Pills';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAnswerWorkplaceMutation } from '@/store/api/hiding';
import { PrivacySummary, type SummaryProfile } from './PrivacySummary';

const answerForm = z
  .object({ name: text(LIMITS.title), nowhere: z.boolean() })
  .refine(({ name, nowhere }) => nowhere || !isBlank(name), { path: ['name'], error: texts.workplaceMissing })
  .transform(({ name, nowhere }) => ({ name: nowhere ? null : name }));

interface Props {
  title: string;
  confirmLabel: string;
  profile: SummaryProfile;
  onAnswered: () => void;
  onClose: () => void;
}

/** Asks "Where do you work now?", above what companies will and will not see. */
export function WorkplaceSheet({ title, confirmLabel, profile, onAnswered, onClose }: Props) {
  const [answerWorkplace] = useAnswerWorkplaceMutation();
  const form = useSchemaForm(answerForm, { name: '', nowhere: false }, { draft: 'workplace' });
  const { name = '', nowhere } = useWatch({ control: form.control });
  const typed = profile.schoolOrEmployer;

  function choose(answer: string | null) {
    form.setValue('nowhere', answer === null);
    form.setValue('name', answer ?? '', { shouldValidate: true });
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      confirm={{
        label: confirmLabel,
        busy: form.saving,
        needsConnection: true,
        allowed: 'whileSuspended',
        onPress: form.submit((answer) => answerWorkplace(answer).unwrap(), { leave: onAnswered }),
      }}
      cancelLabel={texts.notYet}
      onClose={onClose}
    >
      <Column gap="xs">
        <TextField
          control={form.control}
          name="name"
          label={texts.workplace}
          hint={texts.workplaceHint}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={() => form.setValue('nowhere', false)}
        />
        <Row wrap style={{ rowGap: 0 }}>
          {!isBlank(typed) && (
            <FilterPill label={typed} active={name === typed} onPress={() => choose(typed)} />
          )}
          <FilterPill label={texts.nowhere} active={nowhere} onPress={() => choose(null)} />
        </Row>
      </Column>
      <PrivacySummary profile={profile} workplace={name.trim()} />
    </ConfirmSheet>
  );
}
