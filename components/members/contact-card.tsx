import type { ContactLog, ContactMethod } from '@bellwether/contract/members/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/src/navigation';

export const METHOD_ICONS: Record<ContactMethod, IconName> = {
  call: 'call',
  text: 'chatbubble',
  email: 'mail',
  in_person: 'walk',
};

interface Props {
  contact: Pick<ContactLog, 'method' | 'outcome' | 'note'>;
  /** When and by whom. */
  byline: string;
  trailing?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function ContactCard({
  contact: { method, outcome, note },
  byline,
  children,
  ...row
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        {...row}
        icon={METHOD_ICONS[method]}
        title={t(`members.outcomes.${outcome}`)}
        detail={`${t(`members.methods.${method}`)} · ${byline}`}
      >
        {note ? <Text selectable>{note}</Text> : null}
        {children}
      </Row>
    </RowGroup>
  );
}
