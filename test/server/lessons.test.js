import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LESSONS } from '../../dev/lessons/lessons.js';
import { startTestStack } from '../support/testStack.js';

const LESSON = {
  title: 'Limit orders',
  category: 'basics',
  videoUrl: '/videos/limit-orders.mp4',
  durationSec: 100,
  order: 1,
  published: true,
};

let stack;
let staff;
before(async () => {
  stack = await startTestStack({ symbols: ['AAPL'], historyYears: 0 });
  staff = await stack.createStaff();
});
after(() => stack.stop());

const createLesson = (fields) => staff.api.post('/ops/lessons', { ...LESSON, ...fields });

async function createViewer(lessonFields) {
  const lesson = await createLesson(lessonFields);
  const { api } = await stack.createInvestor();
  return {
    api,
    lesson,
    saveProgress: (positionSec, ...playedRanges) =>
      api.put('/lesson-progress', { lessonId: lesson.id, positionSec, playedRanges }),
    findLesson: async () => (await api.get('/lessons')).items.find(({ id }) => id === lesson.id),
  };
}

describe('the lesson editor', () => {
  test('a draft is listed for investors only once it is published', async () => {
    const { lesson, findLesson } = await createViewer({ published: false });
    assert.equal(await findLesson(), undefined);
    await staff.api.put(`/ops/lessons/${lesson.id}`, { ...lesson, published: true });
    assert.equal((await findLesson()).title, LESSON.title);
  });

  test('editing a lesson keeps its progress', async () => {
    const { lesson, saveProgress, findLesson } = await createViewer();
    await saveProgress(40, [0, 40]);
    await staff.api.put(`/ops/lessons/${lesson.id}`, { ...lesson, title: 'Renamed' });
    assert.equal((await findLesson()).progress.playedSec, 40);
  });

  test('a lesson with progress can be deleted', async () => {
    const { lesson, saveProgress, findLesson } = await createViewer();
    await saveProgress(40);
    await staff.api.delete(`/ops/lessons/${lesson.id}`);
    assert.equal(await findLesson(), undefined);
  });

  test('an investor cannot add a lesson', async () => {
    const { api } = await stack.createInvestor();
    assert.equal((await api.request('POST', '/ops/lessons', { body: LESSON })).status, 403);
  });

  test('a refusal names the invalid field', async () => {
    const body = { ...LESSON, durationSec: 0 };
    const response = await staff.api.request('POST', '/ops/lessons', { body });
    assert.deepEqual([response.status, response.body.error.field], [400, 'durationSec']);
  });
});

describe('lesson progress', () => {
  test('a lesson completes at 90% played, summed over calls', async () => {
    const { saveProgress } = await createViewer();
    assert.equal((await saveProgress(89, [0, 89])).completed, false);
    assert.equal((await saveProgress(90, [89, 90])).completed, true);
  });

  test('a position alone is saved and completes nothing', async () => {
    const { api, lesson } = await createViewer();
    const progress = await api.put('/lesson-progress', { lessonId: lesson.id, positionSec: 99 });
    assert.deepEqual([progress.positionSec, progress.completed], [99, false]);
  });

  test('the same ten seconds count once, however often they are replayed', async () => {
    const { saveProgress, findLesson } = await createViewer();
    for (let replayCount = 0; replayCount < 10; replayCount += 1) await saveProgress(10, [0, 10]);
    const { progress } = await findLesson();
    assert.deepEqual([progress.playedSec, progress.completed], [10, false]);
  });

  test('a lesson stays complete when it is watched again', async () => {
    const { saveProgress } = await createViewer();
    await saveProgress(91, [0, 91]);
    const progress = await saveProgress(3, [0, 3]);
    assert.deepEqual([progress.positionSec, progress.completed], [3, true]);
  });

  test('seconds past the end of the video do not count', async () => {
    const { saveProgress } = await createViewer();
    const progress = await saveProgress(1e30, [95, 1e30]);
    assert.deepEqual([progress.positionSec, progress.playedSec], [100, 5]);
  });

  test("one user's progress is not another's", async () => {
    const { lesson, saveProgress } = await createViewer();
    await saveProgress(91, [0, 91]);
    const { items } = await (await stack.createInvestor()).api.get('/lessons');
    assert.equal(items.find(({ id }) => id === lesson.id).progress.positionSec, 0);
  });

  test('a draft takes no progress', async () => {
    const { saveProgress } = await createViewer({ published: false });
    await assert.rejects(saveProgress(5), /returned 404/);
  });
});

test('each seeded lesson has a video that is served by byte range', async () => {
  for (const { slug } of LESSONS) {
    const response = await fetch(`${stack.baseUrl}/videos/${slug}.mp4`, {
      headers: { Range: 'bytes=4-7' },
    });
    assert.deepEqual([response.status, await response.text()], [206, 'ftyp'], slug);
  }
});
