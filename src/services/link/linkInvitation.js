import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/AppError';
import { createLinkCipher } from './linkCipher';
import { createLinkItem } from './linkItems';
import { formatLinkPayload } from './linkPayload';
import { createLinkRunner, getLinkErrorCode } from './linkRunner';

const CODE_LIFETIME_MS = 5 * 60_000;

const IDLE_STATE = {
  /** @type {'idle' | 'showing' | 'keySent' | 'linked' | 'failed'} */
  status: 'idle',
  qrText: null,
  /** On this phone's clock, which may differ from the server's. */
  expiresAt: null,
  deviceName: null,
  errorCode: null,
};

/** The side of linking that shows the code and hands over the master key. */
export function createLinkInvitation(services) {
  const { api, keychain, keyring, account, sync, clock } = services;
  const linkCipher = createLinkCipher(services);
  const invitationItem = createLinkItem(keychain, 'link-invitation');
  const store = createStore(() => IDLE_STATE);
  const runner = createLinkRunner(services, { load, advance, abandon });
  /** The code whose key was sent, until the other device completes the link. */
  let sentCode = null;

  function showInvitation({ payload, expiresAt }) {
    const qrText = formatLinkPayload(payload);
    store.setState({ ...IDLE_STATE, status: 'showing', qrText, expiresAt });
  }

  async function load() {
    await invitationItem.load();
    if (invitationItem.getValue()) {
      showInvitation(invitationItem.getValue());
    }
  }

  async function discardInvitation(state) {
    await invitationItem.remove();
    sentCode = null;
    store.setState({ ...IDLE_STATE, ...state });
  }

  function abandon(error) {
    const errorCode = getLinkErrorCode(error);
    return discardInvitation({ status: 'failed', errorCode });
  }

  async function sendKeyIfAnswered({ payload, privateKey, expiresAt }, signal) {
    // The phone applies the limit too, so a server cannot keep a code alive.
    if (clock.now() >= expiresAt) {
      throw new AppError('link_expired', `expiresAt=${expiresAt} has passed`);
    }
    const { answer } = await api.link.getLink(payload.code, signal);
    if (!answer) {
      return;
    }
    const encryptedKey = linkCipher.encryptMasterKey({
      payload,
      answer,
      privateKey,
      masterKey: keyring.getActiveKey().key,
    });
    await sync.setEnabled(true);
    await api.link.sendKey(payload.code, encryptedKey, signal);
    await discardInvitation({
      status: 'keySent',
      deviceName: answer.deviceName,
    });
    sentCode = payload.code;
  }

  async function checkCompletion(signal) {
    const { state } = await api.link.getLink(sentCode, signal);
    if (state === 'completed') {
      sentCode = null;
      store.setState({ status: 'linked' });
      account.requestRefresh();
    }
  }

  async function advance(signal) {
    if (invitationItem.getValue()) {
      await sendKeyIfAnswered(invitationItem.getValue(), signal);
    }
    if (sentCode) {
      await checkCompletion(signal);
    }
    return Boolean(invitationItem.getValue() ?? sentCode);
  }

  async function createInvitation() {
    await discardInvitation();
    const { publicKey, privateKey } = linkCipher.generateKeyPair();
    const expiresAt = clock.now() + CODE_LIFETIME_MS;
    const { code } = await api.link.createLink(publicKey);
    const payload = { code, publicKey, secret: linkCipher.generateSecret() };
    await invitationItem.save({ payload, privateKey, expiresAt });
    showInvitation(invitationItem.getValue());
  }

  return {
    store,
    requestRun: runner.requestRun,

    /** Keeps a code that is still valid, and a link that is past its code. */
    showCode: () =>
      runner.runExclusive(async () => {
        const isValid = invitationItem.getValue()?.expiresAt > clock.now();
        const isUsed = ['keySent', 'linked'].includes(store.getState().status);
        if (!isValid && !isUsed) {
          await createInvitation().catch(abandon);
        }
      }),

    /** From now on the code releases nothing, whoever has seen it. */
    cancel: () => runner.runExclusive(() => discardInvitation()),

    start: runner.start,

    async stop() {
      await runner.stop();
      await discardInvitation();
    },
  };
}
