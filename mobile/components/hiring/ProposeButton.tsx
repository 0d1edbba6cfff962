import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { useSide } from '@/hooks/useSide';

/** Opens the form for an interview, for the company while the thread is open. */
export function ProposeButton({ scout: { id, closeReason }, label }: { scout: Scout; label: string }) {
  const navigation = useNavigation();
  if (useSide() !== 'company' || closeReason) return null;
  return (
    <Button
      compact
      variant="link"
      icon="calendar-outline"
      label={label}
      needsConnection
      onPress={() => navigation.navigate('InterviewForm', { id })}
    />
  );
}
