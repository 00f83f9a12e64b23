import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { connectQueryClient, createQueryClient } from './queryClient';
import { ServicesContext } from './ServicesContext';

export function ServicesProvider({ services, adapters, children }) {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(() => ({ services, adapters }), [services, adapters]);

  useEffect(
    () => connectQueryClient(queryClient, services, adapters.appState),
    [queryClient, services, adapters],
  );

  return (
    <ServicesContext value={value}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
