import type { ScreenProps } from '@/app/navigation/routes';
import { ListHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';

export default function OwnCardScreen({ route }: ScreenProps<'OwnCard'>) {
  return (
    <Screen>
      <ListHeading title={route.name} />
    </Screen>
  );
}
