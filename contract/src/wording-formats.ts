type Formatter = (value: string, locale: string | undefined) => string;

// These values are the location's already, so they are shown as they stand, whatever the reader's zone.
const formatters: Record<string, Formatter> = {
  day: (day, locale) =>
    new Date(`${day}T12:00:00Z`).toLocaleDateString(locale, {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    }),
  date: (day, locale) =>
    new Date(`${day}T12:00:00Z`).toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
  time: (time, locale) =>
    new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    }),
};

/** Teaches i18next `{{value, day}}` and, with the year, `date` for `YYYY-MM-DD`, and `time` for `HH:mm`. */
export function addWordingFormats(i18n: {
  services: { formatter?: { add: (name: string, formatter: Formatter) => void } };
}): void {
  for (const [name, formatter] of Object.entries(formatters)) i18n.services.formatter?.add(name, formatter);
}
