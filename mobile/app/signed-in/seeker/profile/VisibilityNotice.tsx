import { Notice } from '@/components/ui/Notice';
import { profileTexts } from '@/constants/texts/profile';

export function VisibilityNotice({ visible }: { visible: boolean }) {
  if (visible) return <Notice tone="success" icon="eye" {...profileTexts.visible} />;
  return <Notice tone="warning" icon="eye-off" {...profileTexts.hidden} />;
}
