import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../../dev/api.fake';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { formatLinkPayload } from '../../../services/link/linkPayload';

const CODE = 'c'.repeat(43);
const KEY = Buffer.alloc(32, 9).toString('base64');
const QR_TEXT = formatLinkPayload({ code: CODE, publicKey: KEY, secret: KEY });
const EXPIRES_AT = '2027-01-08T12:05:00Z';

let scanner;

function ScannerView(props) {
  scanner = props;
  return null;
}

async function openLinkScreen({ plan, prepare } = {}) {
  const app = await renderApp({
    plan,
    adapters: { ScannerView },
    prepare(services, phone) {
      const { setHandler } = phone.api;
      const link = { state: 'waiting', answer: null, encryptedKey: null };
      setHandler('POST /link', () => ({
        data: { code: CODE, expiresAt: EXPIRES_AT },
      }));
      setHandler(`GET /link/${CODE}`, () => ({
        data: { ...link, expiresAt: EXPIRES_AT },
      }));
      setHandler(`POST /link/${CODE}/answer`, () => ({ status: 204 }));
      return prepare?.(phone);
    },
  });
  await pressButton('Settings');
  await pressButton('Link device');
  return app;
}

async function scan(text) {
  await screen.findByLabelText('Camera view for scanning the code');
  await act(() => scanner.onScan(text));
}

const listLinkItems = ({ keychain }) =>
  [...keychain.items.keys()].filter(name => name.startsWith('link-'));

describe('Show code', () => {
  test('counts down from five minutes', async () => {
    const { phone } = await openLinkScreen({ plan: 'pro' });
    await screen.findByText('Valid for 5:00');

    await act(() => phone.clock.advance(28_000));

    expect(await screen.findByText('Valid for 4:32')).toBeOnTheScreen();
  });

  test('offers a new code after the first expires', async () => {
    const { phone } = await openLinkScreen({ plan: 'pro' });
    await screen.findByText('Valid for 5:00');
    await act(() => phone.clock.advance(5 * 60_000));
    await screen.findByText('Code expired.');

    await pressButton('Show a new code');

    expect(await screen.findByText('Valid for 5:00')).toBeOnTheScreen();
  });

  test('withdraws the code when it leaves the screen', async () => {
    const { adapters } = await openLinkScreen({ plan: 'pro' });
    await screen.findByText('Valid for 5:00');
    expect(listLinkItems(adapters)).toHaveLength(1);

    await pressButton('Scan code', 'radio');

    await waitFor(() => expect(listLinkItems(adapters)).toEqual([]));
  });

  test('asks for Pro on the Free plan', async () => {
    await openLinkScreen();

    await pressButton('Show code', 'radio');

    expect(await screen.findByText('Linking needs Pro')).toBeOnTheScreen();
  });

  test('explains the device limit', async () => {
    await openLinkScreen({
      plan: 'pro',
      prepare: ({ api }) =>
        api.setHandler('POST /link', () =>
          createErrorReply(402, 'quota_exceeded', { reason: 'device_limit' }),
        ),
    });

    expect(await screen.findByText(/can have 10 devices/)).toBeOnTheScreen();
  });

  test('shows the code once the connection returns', async () => {
    const { adapters } = await openLinkScreen({
      plan: 'pro',
      prepare: phone => phone.adapters.network.setOnline(false),
    });
    await screen.findByText('Both iPhones need to be online to link.');

    await act(() => adapters.network.setOnline(true));

    expect(await screen.findByText('Valid for 5:00')).toBeOnTheScreen();
  });
});

describe('Scan code', () => {
  test('offers Settings when the camera is denied', async () => {
    const openSettings = jest.fn();
    await openLinkScreen({
      prepare({ adapters: { permissions } }) {
        permissions.granted.camera = false;
        permissions.openSettings = openSettings;
      },
    });

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('names a code of another kind', async () => {
    await openLinkScreen();

    await scan('https://example.org');

    expect(screen.getByText('That’s not a Hushleaf code')).toBeOnTheScreen();
  });

  test('says that a code expired', async () => {
    await openLinkScreen({
      prepare: ({ api }) =>
        api.setHandler(`POST /link/${CODE}/answer`, () =>
          createErrorReply(410, 'link_expired'),
        ),
    });

    await scan(QR_TEXT);

    expect(await screen.findByText('Code expired.')).toBeOnTheScreen();
  });

  test('answers once while the camera repeats the code', async () => {
    const { phone } = await openLinkScreen();
    await screen.findByLabelText('Camera view for scanning the code');

    await act(() => Promise.all([QR_TEXT, QR_TEXT].map(scanner.onScan)));

    await screen.findByText('Waiting for your other iPhone');
    expect(phone.api.listRequests(`POST /link/${CODE}/answer`)).toHaveLength(1);
  });

  test('sends nothing when the user declines the merge', async () => {
    const { phone } = await openLinkScreen({
      prepare: ({ createJournal }) => createJournal(),
    });
    await scan(QR_TEXT);
    await screen.findByText('Join the other account?');

    await pressButton('Cancel');

    await screen.findByLabelText('Camera view for scanning the code');
    expect(phone.api.listRequests(`POST /link/${CODE}/answer`)).toEqual([]);
  });
});
