import type { Member } from '@bellwether/contract/members/schemas';
import { Platform } from 'react-native';

// iOS departs from RFC 5724 here.
const BEFORE_SMS_BODY = Platform.OS === 'ios' ? '&' : '?';

export interface OutreachWording {
  smsText: string;
  emailSubject: string;
  emailText: string;
}

interface Sender {
  name: string;
  studio: string;
}

/** Exports write a name either way round: "Priya Raman" or "Raman, Priya". */
function firstNameOf(name: string): string {
  return /(?:.*,\s*)?(\S+)/.exec(name.trim())?.[1] ?? '';
}

/** The links that open the device's phone, messages and mail apps, for the ways that a member can be reached. */
export function reachLinks(
  { name, phone, email }: Pick<Member, 'name' | 'phone' | 'email'>,
  wording: OutreachWording,
  sender: Sender,
): Record<'call' | 'text' | 'email', string | null | undefined> {
  const names = new Map([
    ['{first_name}', firstNameOf(name)],
    ['{my_name}', firstNameOf(sender.name)],
    ['{studio}', sender.studio],
  ]);
  const fillIn = (text: string): string =>
    encodeURIComponent(text.replace(/{\w+}/g, (slot) => names.get(slot) ?? slot));
  // An extension would otherwise be dialled as part of the number.
  const number = phone?.replace(/(\d)\s*[a-z#].*$/i, '$1').replace(/[^\d+]/g, '');
  const address = email && encodeURIComponent(email).replace('%40', '@');
  const letter = wording.emailText.replace(/\r?\n/g, '\r\n');
  return {
    call: number && `tel:${number}`,
    text: number && `sms:${number}${BEFORE_SMS_BODY}body=${fillIn(wording.smsText)}`,
    email: address && `mailto:${address}?subject=${fillIn(wording.emailSubject)}&body=${fillIn(letter)}`,
  };
}
