import type { Page } from '@playwright/test';
import { isPhrase } from './phrases';
import { steer, type Front } from './steer';

/** A screen or sheet, and the way there: a screen with an address, then the names of the controls to press. */
interface Place {
  front: Front;
  start: Front;
  presses: string[];
}

const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
// Its sheet is opened, but nothing in it is chosen, which would change what every other screen shows.
const SWITCHES_LOCATION = /^(Switch location|Cambiar de centro)/;
const LEADS_NOWHERE =
  /^(Sign out|Back|Close|Cancel|Hide|Show more|Cerrar( sesión)?|Atrás|Cancelar|Ocultar|Ver más)$|^(Previous|Next)|(anterior|siguiente)$/i;
// The rest of a list is passed over once this many of its rows have led nowhere new.
const DULL_ROWS = 2;

/** Screens differ by title and tabs, and sheets by their own words, so that a list's many records count as one. */
function placeOf({ address, title, sheets, chosenTabs, heading, controls }: Front) {
  const wayToRecord = address.split(ID).slice(0, -1);
  if (sheets === 0) return `${title} ${chosenTabs} ${wayToRecord}`;
  return isPhrase(heading) ? heading : [...new Set(controls.map(({ name }) => name).filter(isPhrase))].join();
}

/** Presses each kind of control, and stops once at every screen and sheet that they lead to. */
export async function wander(page: Page, stopAt: (front: Front) => Promise<void>) {
  const app = await steer(page);
  const seen = new Set([placeOf(app.front)]);
  const pressedInFrame = new Set<string>();
  const screens: Place[] = [{ front: app.front, start: app.front, presses: [] }];

  /** Tries the quickest way back first. */
  async function reach(name: string, { front, start, presses }: Place) {
    const isThere = () => placeOf(app.front) === placeOf(front);
    const isInReach = () => isThere() && app.front.controls.some((control) => control.name === name);
    async function retrace(goTo: typeof app.jump) {
      await goTo(start);
      await app.closeSheets(0);
      for (const step of presses) await app.press(step);
    }
    await app.closeSheets(front.sheets);
    if (!isInReach() || app.front.locationId !== front.locationId) await retrace(app.jump);
    if (!isThere()) await retrace(app.reload);
    return isInReach();
  }

  async function explore(here: Place) {
    const dullness = new Map<string, number>();
    for (const { name, look, isInFrame } of new Map(
      here.front.controls.map((each) => [each.name, each]),
    ).values()) {
      const list = isPhrase(name) ? name : look;
      if (LEADS_NOWHERE.test(name) || (dullness.get(list) ?? 0) >= DULL_ROWS) continue;
      if (isInFrame && pressedInFrame.has(name)) continue;
      if (isInFrame) pressedInFrame.add(name);
      if (await reach(name, here)) await app.press(name);

      const { front } = app;
      if (seen.has(placeOf(front))) {
        dullness.set(list, (dullness.get(list) ?? 0) + 1);
        continue;
      }
      seen.add(placeOf(front));
      await stopAt(front);
      const found =
        (front.address === here.front.address && front.locationId === here.front.locationId) ||
        front.sheets > 0
          ? { front, start: here.start, presses: [...here.presses, name] }
          : { front, start: front, presses: [] };
      if (front.sheets === 0) screens.push(found);
      else if (!SWITCHES_LOCATION.test(name)) await explore(found);
    }
  }

  await stopAt(app.front);
  for (const screen of screens) await explore(screen);
}
