import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useErrorText } from '../../hooks/useErrorText';

const EMAIL_QUERY_KEY = ['email'];

export function useEmailQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: EMAIL_QUERY_KEY,
    queryFn: () => api.email.getEmail(),
  });
}

/** `sendRequest(emailApi, variables)` must resolve to the new email settings. */
export function useEmailMutation(sendRequest, onSuccess) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(api.email, variables),
    async onSuccess(emailSettings) {
      // A read in flight may predate the change.
      await queryClient.cancelQueries({ queryKey: EMAIL_QUERY_KEY });
      queryClient.setQueryData(EMAIL_QUERY_KEY, emailSettings);
      onSuccess(emailSettings);
    },
  });
}

/** Returns the text of an email error, by its `reason` if it has one. */
export function useEmailErrorText() {
  const getErrorText = useErrorText('email');
  return error =>
    error
      ? getErrorText({ code: error.details?.reason ?? error.code })
      : undefined;
}
