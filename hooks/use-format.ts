import { useTranslation } from 'react-i18next';
import { localeFor } from '@/src/i18n';
import { createFormat, type Format } from '@/src/utils/format';

export function useFormat(): Format {
  const { t, i18n } = useTranslation();
  return createFormat(localeFor(i18n.language), t);
}
