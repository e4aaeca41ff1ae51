// Lengths in bars. A token trades every day, so its periods span fewer calendar days.
export const WEEK = 5;
export const MONTH = 21;
export const QUARTER = 63;
export const HALF_YEAR = 126;
export const YEAR = 250;

export const PERIOD_NAMES = {
  1: 'a day',
  [WEEK]: 'a week',
  [2 * WEEK]: '2 weeks',
  [MONTH]: 'a month',
  [QUARTER]: '3 months',
  [HALF_YEAR]: '6 months',
  [YEAR]: 'a year',
};
