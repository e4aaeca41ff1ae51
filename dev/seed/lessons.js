import { publishLessons } from '../lessons/lessons.js';
import { HISTORY_DAY_COUNT, daysAgo } from './seedTimes.js';

export const LESSON_STEPS = [{ when: daysAgo(HISTORY_DAY_COUNT), run: publishLessons }];
