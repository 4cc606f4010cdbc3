// The screen states expect each check to find nothing, so these show that each can find a fault.
import { expect, test } from '../support/fixtures';
import { findHorizontalOverflows, findSmallTargets } from './layoutChecks';
import { findAxeViolations, findUnnamedControls } from './screenReaderChecks';

test('a control of 43 points is a small target', async ({ page }) => {
  await page.setContent('<div role="radio" style="width: 43px; height: 44px">Age</div>');

  expect(await findSmallTargets(page)).toEqual(['"Age" is 43x44']);
});

test('a control without text or label is unnamed', async ({ page }) => {
  await page.setContent('<button>Save</button><input>');

  expect(await findUnnamedControls(page)).toEqual(['<input>']);
});

test('an element wider than the screen overflows', async ({ page }) => {
  await page.setContent('<body style="margin: 0"><main><p style="width: 400px">Name</p></main>');

  expect(await findHorizontalOverflows(page)).toEqual(['<p> "Name" by 10 px']);
});

test('text with too little contrast is an axe violation', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Revisit</title><p style="color: silver">Name</p>');

  expect(await findAxeViolations(page)).toEqual([expect.stringContaining('color-contrast')]);
});
