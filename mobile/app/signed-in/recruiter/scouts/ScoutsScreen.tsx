import type { ScreenProps } from '@/app/navigation/routes';
import { ScoutList } from '@/components/scouts/ScoutList';
import { ListHeading } from '@/components/ui/Headings';
import { scoutTexts } from '@/constants/texts/scouts';

/** The company's scouts. The filter is a route parameter, so that the dashboard can open one state. */
export default function ScoutsScreen({ route, navigation }: ScreenProps<'Scouts'>) {
  return (
    <ScoutList
      header={<ListHeading title={scoutTexts.listTitle} subtitle={scoutTexts.listSubtitle} />}
      status={route.params?.status}
      onStatusChange={(status) => navigation.setParams({ status })}
    />
  );
}
