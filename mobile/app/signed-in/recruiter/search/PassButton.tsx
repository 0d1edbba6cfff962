import type { SeekerResult } from '@job-scouting/contract/search';
import { seekerName } from '@/components/seekers/seekerName';
import { Button } from '@/components/ui/Button';
import { searchTexts as texts } from '@/constants/texts/search';
import { usePassing } from './passing';

export function PassButton({ seeker, passed }: Pick<SeekerResult, 'seeker' | 'passed'>) {
  const { busy, toggle } = usePassing(seeker.publicCode, passed);
  const name = seekerName(seeker);
  return (
    <Button
      compact
      needsConnection
      variant="secondary"
      icon={passed ? 'arrow-undo' : 'close'}
      label={passed ? texts.undoPass : texts.pass}
      aria-label={passed ? texts.undoPassOn(name) : texts.passOn(name)}
      busy={busy}
      onPress={toggle}
    />
  );
}
