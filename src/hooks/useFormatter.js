import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/ServicesContext';
import { createFormatter } from '../utils/createFormatter';

export function useFormatter() {
  const { language } = useTranslation().i18n;
  const { locale } = useAdapters();
  return useMemo(
    () =>
      createFormatter({ language, uses24HourClock: locale.uses24HourClock() }),
    [language, locale],
  );
}
