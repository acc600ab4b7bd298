import type { CallSettings } from '@bellwether/contract/today/schemas';
import { useTranslation } from 'react-i18next';
import type { OutreachWording } from '@/src/utils/reach-links';

/** A location's wording for texts and emails, with the standard one wherever it has none of its own. */
export function useOutreachWording(settings?: CallSettings): OutreachWording {
  const { t } = useTranslation();
  return {
    smsText: settings?.smsText ?? t('today.standard.sms_text'),
    emailSubject: settings?.emailSubject ?? t('today.standard.email_subject'),
    emailText: settings?.emailText ?? t('today.standard.email_text'),
  };
}
