import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ru } from 'date-fns/locale/ru';
import { th } from 'date-fns/locale/th';
import { uk } from 'date-fns/locale/uk';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseLocalDate } from './localDate';

// date-fns rather than Intl.DateTimeFormat: Hermes has no `formatRange`, and
// iOS gives Thai the Buddhist calendar. Years here are always Gregorian.
const LOCALES = { en: enUS, es, fr, ru, th, uk, zh: zhCN };

// `rangeStart` and `rangeEnd` are the two ends of a range within one month.
const DAY_FIRST_PATTERNS = {
  day: 'd',
  weekday: 'EEEE',
  weekdayNarrow: 'EEEEE',
  month: 'LLLL',
  monthYear: 'LLLL y',
  short: 'd MMM',
  medium: 'd MMM y',
  long: 'd MMMM y',
  weekdayShort: 'EEE, d MMM',
  weekdayLong: 'EEEE, d MMMM',
  full: 'EEEE, d MMMM y',
  rangeStart: 'd',
  rangeEnd: 'd MMM',
  rangeStartWithYear: 'd',
  rangeEndWithYear: 'd MMM y',
  time12: 'h:mm\u00a0a',
  time24: 'HH:mm',
};

const PATTERN_OVERRIDES = {
  en: {
    short: 'MMM d',
    medium: 'MMM d, y',
    long: 'MMMM d, y',
    weekdayShort: 'EEE, MMM d',
    weekdayLong: 'EEEE, MMMM d',
    full: 'EEEE, MMMM d, y',
    rangeStart: 'MMM d',
    rangeEnd: 'd',
    rangeStartWithYear: 'MMM d',
    rangeEndWithYear: 'd, y',
  },
  es: {
    monthYear: "LLLL 'de' y",
    long: "d 'de' MMMM 'de' y",
    weekdayLong: "EEEE, d 'de' MMMM",
    full: "EEEE, d 'de' MMMM 'de' y",
  },
  fr: {
    weekdayShort: 'EEE d MMM',
    weekdayLong: 'EEEE d MMMM',
    full: 'EEEE d MMMM y',
  },
  ru: { weekdayNarrow: 'EEEEEE', weekdayShort: 'EEEEEE, d MMM' },
  uk: { weekdayNarrow: 'EEEEEE', weekdayShort: 'EEEEEE, d MMM' },
  th: {
    weekday: 'วันEEEE',
    weekdayShort: 'EEE d MMM',
    weekdayLong: 'วันEEEEที่ d MMMM',
    full: 'วันEEEEที่ d MMMM y',
  },
  zh: {
    month: 'M月',
    monthYear: 'y年M月',
    short: 'M月d日',
    medium: 'y年M月d日',
    long: 'y年M月d日',
    weekdayShort: 'M月d日 EEE',
    weekdayLong: 'M月d日 EEEE',
    full: 'y年M月d日 EEEE',
    rangeStart: 'M月d日',
    rangeEnd: 'd日',
    rangeStartWithYear: 'y年M月d日',
    rangeEndWithYear: 'd日',
    time12: 'ah:mm',
  },
};

/** The time of `timestamp` at `utcOffsetMinutes`, whatever the device's zone. */
export function getWallClockTime(timestamp, utcOffsetMinutes) {
  const shiftedDate = new Date(timestamp + utcOffsetMinutes * 60_000);
  return {
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
  };
}

/** Formats whole seconds as `m:ss`. */
export function formatDuration(durationSec) {
  const totalSec = Math.floor(durationSec);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

/** Formats dates, times and numbers in `language`. Dates are 'YYYY-MM-DD'. */
export function createFormatter({ language, uses24HourClock }) {
  const patterns = { ...DAY_FIRST_PATTERNS, ...PATTERN_OVERRIDES[language] };
  const options = { locale: LOCALES[language] };
  const numberFormat = new Intl.NumberFormat(language);

  /** @param {keyof typeof DAY_FIRST_PATTERNS} style */
  function formatDate(localDate, style = 'medium') {
    const text = format(parseLocalDate(localDate), patterns[style], options);
    return text[0].toUpperCase() + text.slice(1);
  }

  function formatDateRange(startDate, endDate, { hasYear = true } = {}) {
    const endStyle = hasYear ? 'medium' : 'short';
    if (startDate === endDate) {
      return formatDate(endDate, endStyle);
    }
    let styles = [endStyle, endStyle];
    if (endDate.startsWith(startDate.slice(0, 'YYYY-MM'.length))) {
      styles = hasYear
        ? ['rangeStartWithYear', 'rangeEndWithYear']
        : ['rangeStart', 'rangeEnd'];
    } else if (
      hasYear &&
      endDate.startsWith(startDate.slice(0, 'YYYY'.length))
    ) {
      // A shared year is written once, on the side where the language puts it.
      styles = patterns.medium.startsWith('y')
        ? ['medium', 'short']
        : ['short', 'medium'];
    }
    return `${formatDate(startDate, styles[0])} – ${formatDate(endDate, styles[1])}`;
  }

  function formatClockTime({ hour, minute }) {
    const pattern = uses24HourClock ? patterns.time24 : patterns.time12;
    return format(new Date(2001, 0, 1, hour, minute), pattern, options);
  }

  function formatTime(timestamp, utcOffsetMinutes) {
    return formatClockTime(getWallClockTime(timestamp, utcOffsetMinutes));
  }

  return {
    formatDate,
    formatDateRange,
    formatClockTime,
    formatTime,
    formatDuration,
    formatNumber: value => numberFormat.format(value),
  };
}
