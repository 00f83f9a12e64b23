import { createRoot } from 'react-dom/client';
import { Shell } from './Shell';

export function startShell(options) {
  document.documentElement.classList.add('shell');
  createRoot(document.getElementById('root')).render(
    <Shell options={options} />,
  );
}
