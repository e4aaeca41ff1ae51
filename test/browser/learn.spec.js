import { expect, test } from './support/fixtures.js';
import {
  getPlaybackStartSec,
  getSavedProgress,
  playUntil,
  startLesson,
} from './support/lessons.js';

test('seeking to the end does not complete a lesson', async ({ stack, app, page }) => {
  const investor = await startLesson({ stack, app, page });

  await page.locator('video').evaluate((video) => (video.currentTime = 96));
  await playUntil(page, 97);

  await expect
    .poll(() => getSavedProgress(investor))
    .toMatchObject({ positionSec: 97, completed: false });
});

test('leaving the screen stops the video and saves its position', async ({ stack, app, page }) => {
  const investor = await startLesson({ stack, app, page });
  const video = await page.locator('video').elementHandle();
  await video.evaluate((element) => (element.currentTime = 40));

  await app.tapButton('Back');

  await expect.poll(() => video.evaluate((element) => element.paused)).toBe(true);
  await expect
    .poll(async () => (await getSavedProgress(investor)).positionSec)
    .toBeGreaterThanOrEqual(40);
});

test('watching keeps the session alive, and a paused video does not', async ({
  stack,
  app,
  page,
}) => {
  await page.clock.install();
  await startLesson({ stack, app, page });

  await page.clock.fastForward('10:00');
  await page.locator('video').evaluate((video) => (video.currentTime = 50));
  await playUntil(page, 51);
  await page.clock.fastForward('10:00');
  await expect(app.getControl('heading', 'Lesson')).toBeVisible();

  await page.clock.fastForward('06:00');
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('progress that failed to save is saved by a retry', async ({ stack, app, page }) => {
  const investor = await startLesson({ stack, app, page });
  await page.route('**/api/lesson-progress', (route) => route.abort());
  await playUntil(page, 20);
  await expect(app.getText("Your progress isn't saved yet")).toBeVisible();

  await page.unroute('**/api/lesson-progress');
  await app.tapButton('Try again');

  await expect.poll(() => getSavedProgress(investor)).toMatchObject({ playedSec: 20 });
});

test('a video that fails to load can be tried again', async ({ stack, app, page }) => {
  await startLesson({ stack, app, page });
  await page.route('**/videos/*', (route) => route.abort());
  await app.tapButton(/^How money compounds/);
  await expect(app.getText("We couldn't play this video")).toBeVisible();

  await page.unroute('**/videos/*');
  await app.tapButton('Try again');

  expect(await getPlaybackStartSec(page)).toBe(0);
});
