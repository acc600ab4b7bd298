import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { findOverflow, findSeriousAxeViolations } from './in-page';
import { UNTRANSLATED } from './phrases';
import type { Front } from './steer';

/** What is wrong with the screen or sheet in front, in a line each. */
export async function findFaults(page: Page, { lines, controls }: Front) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return [
    ...(await page.evaluate(findOverflow)).map((words) => `overflows: ${words}`),
    ...(await page.evaluate(findSeriousAxeViolations)),
    ...lines.filter((line) => UNTRANSLATED.test(line)).map((line) => `untranslated: ${line}`),
    ...controls.filter(({ takesFocus }) => !takesFocus).map(({ name }) => `no keyboard focus: ${name}`),
  ];
}
