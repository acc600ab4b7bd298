import type { ContactMethod, Member } from '@bellwether/contract/members/schemas';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { METHOD_ICONS } from './contact-card';

interface Props {
  member: Pick<Member, 'phone' | 'email'>;
  onReach: (method: ContactMethod) => void;
}

/** Opens the device's own phone, messages or mail app. */
export function ReachButtons({ member: { phone, email }, onReach }: Props): ReactElement | null {
  const { t } = useTranslation();
  // An extension would otherwise be dialled as part of the number.
  const number = phone?.replace(/(\d)\s*[a-z#].*$/i, '$1').replace(/[^\d+]/g, '');
  const links = {
    call: number && `tel:${number}`,
    text: number && `sms:${number}`,
    email: email && `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
  };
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
