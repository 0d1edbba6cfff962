import type { ScreenProps } from '@/app/navigation/routes';
import { ListHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';

export default function RoleCheckScreen({ route }: ScreenProps<'RoleCheck'>) {
  return (
    <Screen>
      <ListHeading title={route.name} />
    </Screen>
  );
}
