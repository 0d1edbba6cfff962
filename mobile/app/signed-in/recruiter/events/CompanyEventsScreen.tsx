import type { ScreenProps } from '@/app/navigation/routes';
import { ListHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';

export default function CompanyEventsScreen({ route }: ScreenProps<'CompanyEvents'>) {
  return (
    <Screen>
      <ListHeading title={route.name} />
    </Screen>
  );
}
