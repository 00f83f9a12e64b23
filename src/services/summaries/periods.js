import {
  addLocalDays,
  getMonthRange,
  getWeekRange,
} from '../../utils/localDate';

/**
 * @typedef {object} Period
 * @property {'daily' | 'weekly' | 'monthly'} level
 * @property {string} startDate
 * @property {string} endDate Inclusive.
 */

export const LEVELS = ['daily', 'weekly', 'monthly'];

/** The level whose summaries a level can be built from. */
export const LOWER_LEVELS = { weekly: 'daily', monthly: 'weekly' };

const RANGE_GETTERS = {
  daily: localDate => ({ startDate: localDate, endDate: localDate }),
  weekly: getWeekRange,
  monthly: getMonthRange,
};

/** @returns {Period} The period of `level` that contains `localDate`. */
export function getPeriod(level, localDate) {
  return { level, ...RANGE_GETTERS[level](localDate) };
}

export const getPreviousPeriod = ({ level, startDate }) =>
  getPeriod(level, addLocalDays(startDate, -1));

export const getNextPeriod = ({ level, endDate }) =>
  getPeriod(level, addLocalDays(endDate, 1));

export const getPeriodKey = (journalId, { level, startDate }) =>
  `${journalId}/${level}/${startDate}`;
