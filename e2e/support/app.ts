import type { Locator, Page } from '@playwright/test';

export type App = ReturnType<typeof driveApp>;

type Name = string | RegExp;

function within(area: Locator) {
  const button = (name: Name) => area.getByRole('button', { name, exact: true });
  return Object.assign(area, {
    button,
    field: (name: Name) => area.getByLabel(name, { exact: true }),
    /** A row or card, by any of its words. */
    row: (words: Name) => area.getByRole('button').filter({ hasText: words }),
    text: (words: Name) => area.getByText(words, { exact: true }),
    choose: (name: Name) => area.getByRole('radio', { name, exact: true }).click(),
  });
}

/** The app as a person finds things in it: by role and by the words that they can see. */
export function driveApp(page: Page) {
  const header = within(page.getByRole('banner'));
  const sheet = within(page.getByRole('dialog').last());
  return {
    page,
    header,
    /** The topmost sheet. */
    sheet,
    /** The screen in front. The others stay mounted behind it. */
    screen: within(page.getByRole('main')),
    tab: (name: string) => page.getByRole('navigation').getByRole('tab', { name }),
    alert: (words: Name) => page.getByRole('alert').filter({ hasText: words }),
    goTo: (path: string) => page.goto(`/app${path}`),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
    async pickFile(opener: Locator, file: File) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
      await chooser.setFiles({
        name: file.name,
        mimeType: file.type,
        buffer: Buffer.from(await file.arrayBuffer()),
      });
    },
    async switchLocation(name: string) {
      await header.button(/^Switch location/).click();
      await sheet.row(name).click();
    },
  };
}
