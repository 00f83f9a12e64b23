import { render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import { createSignedInPhone } from './phone';

/** Starts the app on `phone` as it is. `phone.services` becomes the app's. */
export async function launchApp(phone) {
  await render(
    <App
      adapters={phone.startProcess()}
      onServicesCreated={services => {
        phone.services = services;
      }}
    />,
  );
  const { services, adapters } = phone;
  return { phone, services, adapters, user: userEvent.setup() };
}

/**
 * Renders the whole app, signed in, on Journals. `prepare(services, phone)`
 * runs before the launch, and its result is returned as `prepared`. The other
 * options are those of `createPhone`.
 */
export async function renderApp({ prepare, ...phoneOptions } = {}) {
  const phone = await createSignedInPhone(phoneOptions);
  const prepared = await prepare?.(phone.services, phone);
  const app = await launchApp(phone);
  await screen.findByText('Hushleaf');
  return { ...app, prepared };
}

/** Waits for the enabled control named `name`, then presses it. */
export async function pressButton(name, role = 'button') {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

/** `renderApp` with one journal, "Personal", open. `prepare(journal, phone)` fills it. */
export async function renderJournal({ prepare, ...options } = {}) {
  const app = await renderApp({
    ...options,
    prepare: async (services, phone) => {
      const journal = await phone.createJournal();
      await prepare?.(journal, phone);
      return journal;
    },
  });
  await pressButton(/^Personal, /);
  return { ...app, journal: app.prepared };
}
