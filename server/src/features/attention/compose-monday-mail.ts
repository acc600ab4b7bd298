import { pathToConcern } from '@bellwether/contract/attention/rules';
import { shiftDay } from '@bellwether/contract/days';
import type { Language } from '@bellwether/contract/language';
import { can } from '@bellwether/contract/permissions';
import { appLink, composeMail } from '../../core/mail';
import type { Scope } from '../../core/runtime';
import { word } from '../../core/wording';
import type { Mail } from '../../ports/mailer';
import { loadFigures } from '../dashboard';
import type { StoredLocation } from '../locations';
import { tallyLapses } from '../recoveries';
import type { Viewer } from './gather';
import { loadConcerns } from './load-concerns';

const PLACES_NAMED = 5;

export interface Reader extends Viewer {
  email: string;
  language: Language;
  locations: StoredLocation[];
}

async function describeConcerns(scope: Scope, reader: Reader): Promise<string> {
  const { language, locations } = reader;
  const { config } = scope.runtime;
  const concerns = await loadConcerns(scope, reader, locations);
  const paragraphs = concerns.map(({ kind, count, places }) => {
    const lines = places.slice(0, PLACES_NAMED).map((place) => {
      const location = locations.find(({ id }) => id === place.locationId);
      const link = appLink(config, pathToConcern(kind, place), location?.id);
      return location ? `${location.name} (${place.count}): ${link}` : link;
    });
    const more = { count: places.length - lines.length, link: appLink(config, '/dashboard') };
    if (more.count > 0) lines.push(word(language, 'mail.monday.more_places', more));
    return [word(language, `concerns.${kind}`, { count }), ...lines].join('\n  ');
  });
  return paragraphs.join('\n\n') || word(language, 'mail.monday.all_clear');
}

async function describeWeek(
  scope: Scope,
  reader: Reader,
  week: { from: string; to: string },
): Promise<string> {
  const { language } = reader;
  const locations = reader.locations.filter(({ id }) => can(reader, 'dashboard.view', id));
  const [figures, lapses] = await Promise.all([
    loadFigures(
      scope,
      locations.map((location) => ({ ...location, ...week, locationId: location.id })),
    ),
    tallyLapses(scope, { ...week, locationIds: locations.map(({ id }) => id) }),
  ]);
  const paragraphs = figures.map(({ id, name, currency, salesAmount, contacts, ...members }) => {
    const { activeMembers: active, frozenMembers: frozen, lapsedMembers: lapsed } = members;
    const { rebooked = 0, cameBack = 0 } = lapses.get(id) ?? {};
    const sales = salesAmount.toLocaleString(language, { style: 'currency', currency });
    const lines = [name, word(language, 'mail.monday.work', { sales, contacts, rebooked, cameBack })];
    if (active !== null && frozen !== null && lapsed !== null)
      lines.push(word(language, 'mail.monday.members', { active, frozen, lapsed }));
    return lines.join('\n  ');
  });
  return paragraphs.join('\n\n');
}

export async function composeMondayMail(scope: Scope, reader: Reader, monday: string): Promise<Mail> {
  const week = { from: shiftDay(monday, -7), to: shiftDay(monday, -1) };
  return composeMail(reader, 'monday', {
    ...week,
    concerns: await describeConcerns(scope, reader),
    figures: await describeWeek(scope, reader, week),
    link: appLink(scope.runtime.config, '/profile/notifications'),
  });
}
