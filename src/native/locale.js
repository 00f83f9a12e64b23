import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

/** @returns {import('./interfaces').Locale} */
export function createLocale() {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getRegion: getCountry,
    uses24HourClock,
  };
}
