import { useErrorText } from '../../hooks/useErrorText';
import { Banner } from '../common';

/** Names the cause of a failed export, backup, restore or import, if there is one. */
export function TaskError({ error }) {
  const getErrorText = useErrorText('transfer');
  return error ? <Banner tone="danger" message={getErrorText(error)} /> : null;
}
