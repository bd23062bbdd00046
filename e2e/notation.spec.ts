import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { buildSheet } from '../src/music/testing/buildScore';
import { buildChorale } from '../src/notation/testing/sampleScores';
import { expect, pressButton, test } from './support/fixtures';
import { buildHymnSheet } from './support/sampleSheets';
import { chooseOption, findInScore, showSheet } from './support/score';

function buildLongSheet(barCount: number, tempoBpm = 96) {
  return { ...buildSheet('C4'), ...buildChorale(barCount), tempoBpm };
}

/** Returns the file's bytes as Latin-1 text. */
async function makePdf(page: Page) {
  const downloading = page.waitForEvent('download', { timeout: 60_000 });
  await pressButton(page, 'Make the PDF');
  const download = await downloading;
  return readFileSync(await download.path(), 'latin1');
}

test('a long score shows its end only when it is scrolled there', async ({
  page,
}) => {
  await showSheet(page, buildLongSheet(200));
  await expect(findInScore(page, 'Bass, from bar 1:')).toBeVisible();
  await expect(findInScore(page, 'Bass, from bar 199:')).toHaveCount(0);
  await expect(async () => {
    await page
      .getByTestId('score')
      .evaluate(element => (element.scrollTop = element.scrollHeight));
    await expect(findInScore(page, 'Bass, from bar 199:')).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test('the page follows the cursor', async ({ page }) => {
  await showSheet(page, buildLongSheet(24, 600));
  await pressButton(page, 'Play');
  await expect(findInScore(page, 'Soprano, from bar 23:')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('spreading two fingers enlarges the music and reflows it', async ({
    page,
    context,
  }) => {
    await showSheet(page, buildHymnSheet());
    await findInScore(
      page,
      'Words: All people that on earth do dwell',
    ).waitFor();
    const session = await context.newCDPSession(page);
    for (let distance = 40; distance <= 120; distance += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 40 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side, id) => ({
          id,
          x: 195 + side * distance,
          y: 450,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await expect(findInScore(page, 'Words: earth do dwell')).toBeVisible();
  });
});

test.describe('the PDF', () => {
  test('of 64 bars has three A4 pages', async ({ page }) => {
    await showSheet(page, buildLongSheet(64));
    await pressButton(page, 'PDF');
    const content = await makePdf(page);
    expect(content.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12]/g)).toHaveLength(
      3,
    );
  });

  test('is printed on the chosen paper', async ({ page }) => {
    await showSheet(page, buildHymnSheet());
    await pressButton(page, 'PDF');
    await chooseOption(page, 'US Letter');
    expect(await makePdf(page)).toContain('/MediaBox [0 0 612 792]');
  });

  test('needs no font but ours for tone marks and accidentals', async ({
    page,
  }) => {
    await showSheet(page, buildHymnSheet({ title: 'ẹ́ ọ̀ ṣ ɛ ɔ ṭ ŵ ô ♭ ₁' }));
    await pressButton(page, 'PDF');
    const content = await makePdf(page);
    expect(new Set(content.match(/(?<=\/FontName \/\w+\+)[\w-]+/g))).toEqual(
      new Set(['NotoSerif-Bold', 'NotoSans-Medium', 'Bravura']),
    );
  });

  test('can be tried again after a failure', async ({ page }) => {
    await showSheet(page, buildHymnSheet());
    await page.route('/print-pdf', route => route.abort());
    await pressButton(page, 'PDF');
    await pressButton(page, 'Make the PDF');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});
