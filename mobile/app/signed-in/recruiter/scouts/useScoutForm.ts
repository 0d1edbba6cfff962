import type { Position } from '@job-scouting/contract/positions';
import { isBlank } from '@job-scouting/contract/text';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { termsValues } from '@/components/terms/termsForm';
import { scoutFormTexts } from '@/constants/texts/scoutForm';
import { useCatalog } from '@/hooks/useCatalog';
import { editsOf } from '@/hooks/useFormDraft';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { usePositionsQuery } from '@/store/api/positions';
import { useSendScoutMutation } from '@/store/api/scouts';
import { showToast } from '@/utils/toast';
import { scoutForm, wholeLetter } from './scoutForm';

/** A scout being written, from a position or from nothing. */
export function useScoutForm(publicCode: string, leave: () => void) {
  const { currency } = useCatalog();
  const positions = usePositionsQuery().data?.pages[0]?.items;
  const [sendScout] = useSendScoutMutation();
  const [question, setQuestion] = useState<'unasked' | 'open' | 'addLine' | 'sendAnyway'>('unasked');
  const [adjusting, setAdjusting] = useState(false);

  const fieldsOf = (position?: Position) => ({
    positionId: position?.id ?? '',
    position: position?.title ?? '',
    message: position?.message ?? '',
    terms: termsValues(position?.terms, currency),
  });
  const form = useSchemaForm(
    scoutForm,
    { ...fieldsOf(), line: '' },
    { draft: `scout:${publicCode}`, followsServer: true },
  );
  const [positionId, position, message, terms, line] = useWatch({
    control: form.control,
    name: ['positionId', 'position', 'message', 'terms', 'line'],
  });
  const picked = positions?.find(({ id }) => id === positionId);
  const edits = editsOf({ positionId, position, message, terms }, fieldsOf(picked));

  function pick(chosen?: Position) {
    // What was written before picking was written for this person.
    if (!positionId) form.setValue('line', wholeLetter({ line, message }), { shouldDirty: true });
    const fields = fieldsOf(chosen);
    for (const name of ['positionId', 'position', 'message', 'terms'] as const)
      form.setValue(name, fields[name], { shouldDirty: true });
    form.clearErrors();
    setAdjusting(false);
  }

  const send = form.submit(
    (values, clientId) =>
      sendScout({
        publicCode,
        clientId,
        position: values.position,
        terms: values.terms,
        message: wholeLetter(values),
      }).unwrap(),
    { toast: scoutFormTexts.sent, leave },
  );
  const isImpersonal = !!picked && isBlank(line) && !('message' in edits);
  // A browser returns the focus to Send as the question closes, and the first space typed would press it.
  const { setFocus } = form;
  useEffect(() => {
    if (question === 'addLine') setFocus('line');
  }, [question, setFocus]);

  function sendOrAsk() {
    if (positions?.length && isBlank(position + message))
      return showToast('info', scoutFormTexts.pickOrWrite);
    return isImpersonal && question === 'unasked' ? form.check(() => setQuestion('open'))() : send();
  }

  return {
    form,
    positions,
    picked,
    pick,
    adjust: () => setAdjusting(true),
    /** The position's card can stand for the fields, since they hold just what it does. */
    isAsPicked: !!picked?.message && !adjusting && Object.keys(edits).length === 0,
    takesLine: !!picked || line !== '',
    sendOrAsk,
    asking: question === 'open',
    addLine: () => setQuestion('addLine'),
    sendAnyway() {
      setQuestion('sendAnyway');
      void send();
    },
  };
}
