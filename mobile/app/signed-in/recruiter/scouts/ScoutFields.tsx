import { LIMITS } from '@job-scouting/contract/limits';
import { FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TermsFields } from '@/components/terms/TermsFields';
import { positionTexts } from '@/constants/texts/positions';
import { scoutFormTexts as texts } from '@/constants/texts/scoutForm';
import { PickedPosition, PositionPicker } from './PositionPicker';
import type { useScoutForm } from './useScoutForm';

/** With a position picked, only the personal line is left to write. */
export function ScoutFields({ draft }: { draft: ReturnType<typeof useScoutForm> }) {
  const { positions, picked, isAsPicked, pick } = draft;
  const { control } = draft.form;
  return (
    <>
      {picked && isAsPicked ? (
        <PickedPosition position={picked} onChange={() => pick()} onAdjust={draft.adjust} />
      ) : (
        positions && <PositionPicker positions={positions} onPick={pick} />
      )}
      {draft.takesLine && (
        <FormSection>
          <TextField
            control={control}
            name="line"
            label={texts.line}
            hint={texts.lineHint}
            multiline
            autoFocus
            style={{ minHeight: 88 }}
          />
        </FormSection>
      )}
      {!isAsPicked && (
        <>
          <FormSection title={positions?.length && !picked ? texts.orWrite : undefined}>
            <TextField
              control={control}
              name="position"
              label={positionTexts.name}
              placeholder={positionTexts.nameExample}
            />
            <TextField
              control={control}
              name="message"
              label={texts.message}
              hint={picked ? undefined : texts.messageHint}
              limit={LIMITS.scoutMessage}
              deps={['line']}
              multiline
            />
          </FormSection>
          <TermsFields control={control} />
        </>
      )}
    </>
  );
}
