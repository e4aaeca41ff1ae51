import { publishLessons } from '../../../dev/lessons/lessons.js';

/** The title of the lesson that is 100 seconds long. */
export const LESSON_TITLE = 'Market and limit orders';

/** Opens that lesson as a new investor, and resolves once it is playing. */
export async function startLesson({ stack, app, page }) {
  await publishLessons(stack, { staff: await stack.createStaff() });
  const investor = await stack.createInvestor();
  await app.openAs(investor);
  await app.openTab('Learn');
  await app.tapButton(`${LESSON_TITLE}, 1:40 · Not started`);
  await getPlaybackStartSec(page);
  return investor;
}

/** Waits for the video to play, and resolves to the position from which it started. */
export async function getPlaybackStartSec(page) {
  await page.waitForFunction(() => document.querySelector('video')?.played.length > 0);
  return page.locator('video').evaluate((video) => video.played.start(0));
}

/** Really plays the video, fast until near the end, and pauses within the second `endSec`. */
export function playUntil(page, endSec) {
  return page.locator('video').evaluate(async (video, targetSec) => {
    await video.play();
    while (video.currentTime < targetSec) {
      const remainingSec = Math.floor(targetSec - video.currentTime);
      video.playbackRate = Math.min(16, Math.max(0.5, remainingSec / 2));
      await new Promise(requestAnimationFrame);
    }
    video.pause();
  }, endSec);
}

export async function getSavedProgress({ api }) {
  const { items } = await api.get('/lessons', { 'X-Background': '1' });
  return items.find(({ title }) => title === LESSON_TITLE).progress;
}
