import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns `getErrorText(error)`, for an error or a `{code}` object. The text is
 * `errors.<code>` in `namespace`, else `<code>` in the errors namespace, else a
 * general message.
 */
export function useErrorText(namespace = 'common') {
  const { t } = useTranslation(namespace);
  return useCallback(
    error =>
      t([`errors.${error.code}`, `errors:${error.code}`, 'errors:unknown'], {
        replace: error.details,
      }),
    [t],
  );
}
