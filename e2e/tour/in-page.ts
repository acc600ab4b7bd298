import type Axe from 'axe-core';

// These run in the browser, so each stands alone. They share `window.tour`.

declare const tour: { requests: number; front: HTMLElement[]; controls: Map<string, HTMLElement> };
declare const axe: typeof Axe;

/** Counts the requests under way. Writes are sent astray and no other app opens, so that any button may be pressed. */
export function watchRequests() {
  Object.assign(window, { tour: { requests: 0 }, open: () => null });
  navigation.addEventListener(
    'navigate',
    (event) => event.destination.url.startsWith('http') || event.preventDefault(),
  );
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url) {
    tour.requests++;
    this.addEventListener('loadend', () => tour.requests--);
    open.call(this, method, method === 'GET' || String(url).endsWith('/refresh') ? url : '/nowhere', true);
  };
}

/** A toast can come at any moment, and its contrast is that of a toast at rest, not of one that is fading in. */
export function holdToastsStill() {
  const still = new CSSStyleSheet();
  still.replaceSync(
    '[data-testid=toastAnimatedContainer] { opacity: 1 !important; transform: none !important }',
  );
  document.adoptedStyleSheets.push(still);
}

/** The topmost sheet, or else the screen, once it has nothing more to fetch or draw. */
export async function readFront() {
  const shown = (selector: string, within: ParentNode = document) =>
    [...within.querySelectorAll<HTMLElement>(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const deadline = Date.now() + 15_000;
  for (let quietFrames = 0; quietFrames < 3; quietFrames++) {
    await new Promise(requestAnimationFrame);
    if (tour.requests > 0 || shown('[role=progressbar]:not([aria-valuenow])').length > 0) quietFrames = 0;
    if (Date.now() > deadline) throw new Error(`${location.pathname} never finishes loading`);
  }

  const sheets = shown('[aria-modal=true]');
  const front = sheets.at(-1) ?? document.body;
  const nameOf = (control: HTMLElement) =>
    (control.ariaLabel ?? control.innerText.split('\n').find((line) => /\p{Ll}/u.test(line)) ?? '').replace(
      /\d+/g,
      '0',
    );
  const controls = shown('[role=button], [role=tab]', front).filter(
    (control) => !control.closest('[aria-disabled=true], [role=alert]'),
  );
  const frame = shown('[role=banner], [role=main], [role=navigation]');
  tour.front = sheets.length === 0 && frame.length > 0 ? frame : [front];
  tour.controls = new Map(controls.map((control) => [nameOf(control), control] as const).reverse());

  return {
    address: location.pathname + location.search,
    locationId: Object.values<string>(JSON.parse(localStorage.getItem('location') ?? '{}').state ?? {})[0],
    title: document.title,
    sheets: sheets.length,
    heading: shown('[role=heading]', front)[0]?.innerText ?? '',
    lines: [
      ...front.innerText.split('\n'),
      ...shown('[aria-label]', front).map(({ ariaLabel }) => ariaLabel!),
    ],
    // The days of a week are tabs too, named with a comma.
    chosenTabs: shown('[role=tab][aria-selected=true]', front)
      .map(nameOf)
      .filter((name) => !name.includes(',')),
    controls: controls.map((control) => {
      let depth = 0;
      for (let parent = control.parentElement; parent; parent = parent.parentElement) depth++;
      return {
        name: nameOf(control),
        /** The rows of one list have the same. */
        look: control.role === 'tab' ? nameOf(control) : `${depth} ${control.className}`,
        isInFrame: control.closest('[role=banner], [role=navigation]') !== null,
        takesFocus: control.tabIndex >= 0,
      };
    }),
  };
}

export function focusControl(name: string) {
  tour.controls.get(name)?.focus({ preventScroll: true });
  return tour.controls.has(name);
}

/** Words and controls that run past the side of what holds them, where nothing scrolls that way. */
export function findOverflow() {
  return tour.front
    .flatMap((part) => [...part.querySelectorAll<HTMLElement>('[dir=auto], [role=button], input')])
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      if (width === 0) return false;
      for (let holder = element.parentElement; holder; holder = holder.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(holder);
        if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis') return false;
        const edges = holder.getBoundingClientRect();
        if (overflowX === 'hidden' && (left < edges.left - 1 || right > edges.right + 1)) return true;
      }
      return false;
    })
    .map((element) => element.innerText || element.ariaLabel);
}

export async function findSeriousAxeViolations() {
  const { violations } = await axe.run(tour.front, { resultTypes: ['violations'], preload: false });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}
