import type { Location } from '@bellwether/contract/locations/schemas';
import type { ContactMethod, Member } from '@bellwether/contract/members/schemas';
import { getCallSettings } from '@bellwether/contract/today/routes';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { useMe } from '@/hooks/use-me';
import { useOutreachWording } from '@/hooks/use-outreach-wording';
import { useRead } from '@/hooks/use-read';
import { reachLinks } from '@/src/utils/reach-links';
import { METHOD_ICONS } from './contact-card';

interface Props {
  member: Member;
  location: Location;
  onReach: (method: ContactMethod) => void;
}

/** Opens the device's own phone, messages or mail app, with the location's wording. */
export function ReachButtons({ member, location, onReach }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { name } = useMe();
  const wording = useOutreachWording(useRead(getCallSettings, { locationId: location.id }).data);
  const links = reachLinks(member, wording, { name, studio: location.name });
  const ways = (['call', 'text', 'email'] as const).flatMap((method) =>
    links[method] ? [{ method, link: links[method] }] : [],
  );

  function handlePress({ method, link }: (typeof ways)[number]): void {
    // A desk tablet can't dial, and the call made from the desk's phone still needs logging.
    void Promise.allSettled([openURL(link)]);
    onReach(method);
  }

  if (ways.length === 0) return null;
  return (
    <Inline>
      {ways.map((way) => (
        <Button
          key={way.method}
          grow
          kind="secondary"
          icon={METHOD_ICONS[way.method]}
          label={t(`members.reach.${way.method}`)}
          onPress={() => handlePress(way)}
        />
      ))}
    </Inline>
  );
}
