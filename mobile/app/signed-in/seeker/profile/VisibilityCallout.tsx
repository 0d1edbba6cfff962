import { Callout } from '@/components/ui/Callout';
import { profileTexts } from '@/constants/texts/profile';

export function VisibilityCallout({ visible }: { visible: boolean }) {
  if (visible) return <Callout tone="success" icon="eye" {...profileTexts.visible} />;
  return <Callout tone="warning" icon="eye-off" {...profileTexts.hidden} />;
}
