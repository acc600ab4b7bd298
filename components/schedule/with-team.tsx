import { getTeam } from '@bellwether/contract/schedule/routes';
import type { Team } from '@bellwether/contract/schedule/schemas';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { useRead } from '@/hooks/use-read';

interface Props {
  locationId: string;
  title: string;
  onClose: () => void;
  children: (team: Team) => ReactElement;
}

/** For a sheet whose form needs the location's people and jobs. It stands in until they have loaded. */
export function WithTeam({ locationId, children, ...sheet }: Props): ReactElement {
  const team = useRead(getTeam, { locationId });
  return team.data ? (
    children(team.data)
  ) : (
    <Sheet {...sheet}>
      <Loaded query={team}>{() => null}</Loaded>
    </Sheet>
  );
}
