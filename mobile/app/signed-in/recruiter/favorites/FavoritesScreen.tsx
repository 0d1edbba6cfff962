import type { ScreenProps } from '@/app/navigation/routes';
import { ListHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';

export default function FavoritesScreen({ route }: ScreenProps<'Favorites'>) {
  return (
    <Screen>
      <ListHeading title={route.name} />
    </Screen>
  );
}
