import { createStore } from 'zustand/vanilla';
import { createJoinPreparation } from './joinPreparation';
import { createKeyMigration } from './keyMigration';
import { createLinkCipher } from './linkCipher';
import { createLinkItem } from './linkItems';
import { parseLinkPayload } from './linkPayload';
import { createLinkRunner, getLinkErrorCode } from './linkRunner';

const IDLE_STATE = {
  /** @type {'idle' | 'preparing' | 'confirming' | 'waiting' | 'finishing' | 'linked' | 'failed'} */
  status: 'idle',
  /** While confirming: `{hasJournals, hasPaidPlan, hasOtherDevices}`. */
  merge: null,
  /** While records move to the new key: `{completedCount, totalCount}`. */
  progress: null,
  errorCode: null,
};

/** The side of linking that scans the code and joins the other account. */
export function createLinkJoining(services) {
  const { api, keychain, keyring, credentials, account, sync, crypto } =
    services;
  const linkCipher = createLinkCipher(services);
  const preparation = createJoinPreparation(services);
  const keyMigration = createKeyMigration(services);
  const answerItem = createLinkItem(keychain, 'link-answer');
  const keyItem = createLinkItem(keychain, 'link-key');
  const store = createStore(() => IDLE_STATE);
  const runner = createLinkRunner(services, { load, advance, abandon });
  let scannedPayload = null;
  let isAnswerSent = false;

  const getStatus = () => store.getState().status;
  const setStatus = (status, state) =>
    store.setState({ ...IDLE_STATE, status, ...state });

  async function load() {
    await answerItem.load();
    await keyItem.load();
    isAnswerSent = false;
    if (answerItem.getValue()) {
      setStatus('waiting');
    }
  }

  async function removeItems() {
    await answerItem.remove();
    await keyItem.remove();
  }

  async function abandon(error) {
    await removeItems();
    setStatus('failed', { errorCode: getLinkErrorCode(error) });
  }

  async function receiveKey({ payload, publicKey, privateKey }, signal) {
    const identity = credentials.getIdentity();
    const answer = {
      ephemeralPublicKey: publicKey,
      devicePublicKey: identity.publicKey,
    };
    if (!isAnswerSent) {
      const mac = linkCipher.computeMac(payload, answer);
      const data = { ephemeralPublicKey: publicKey, mac };
      await api.link.sendAnswer(payload.code, data, signal);
      isAnswerSent = true;
    }
    const { encryptedKey } = await api.link.getLink(payload.code, signal);
    if (encryptedKey) {
      const masterKey = linkCipher.decryptMasterKey({
        payload,
        answer,
        privateKey,
        devicePrivateKey: identity.privateKey,
        encryptedKey,
      });
      await keyItem.save({
        code: payload.code,
        masterKey: crypto.encodeBase64(masterKey),
      });
    }
  }

  /** The key becomes active only once the device belongs to its account. */
  async function joinAccount({ code, masterKey }, signal) {
    setStatus('finishing');
    await api.link.completeLink(code, signal);
    await keyring.addKey(crypto.decodeBase64(masterKey));
    await account.refresh();
    await sync.setEnabled(true);
    await removeItems();
  }

  async function advance(signal) {
    if (answerItem.getValue() && !keyItem.getValue()) {
      await receiveKey(answerItem.getValue(), signal);
      if (!keyItem.getValue()) {
        return true;
      }
    }
    if (keyItem.getValue()) {
      await joinAccount(keyItem.getValue(), signal);
    }
    if (keyMigration.isNeeded()) {
      await keyMigration.migrateToActiveKey({
        signal,
        onProgress: progress => store.setState({ progress }),
      });
    }
    sync.resume();
    if (getStatus() === 'finishing') {
      setStatus('linked');
    }
    return false;
  }

  async function saveAnswer() {
    await preparation.secureOwnRecords();
    await sync.suspend();
    const keyPair = linkCipher.generateKeyPair();
    await answerItem.save({ payload: scannedPayload, ...keyPair });
    isAnswerSent = false;
    setStatus('waiting');
  }

  async function askOrAnswer() {
    const merge = await preparation.describeMerge();
    return merge ? setStatus('confirming', { merge }) : saveAnswer();
  }

  async function prepare(work) {
    setStatus('preparing');
    try {
      await runner.runExclusive(work);
    } catch (error) {
      setStatus('failed', { errorCode: getLinkErrorCode(error) });
      // Resumes sync, if `work` had suspended it.
      await runner.requestRun();
    }
  }

  return {
    store,
    requestRun: runner.requestRun,

    /** Resolves to false for text that is not a link code. The scanner may repeat it. */
    async scanCode(text) {
      const payload = parseLinkPayload(text);
      if (payload && getStatus() === 'idle') {
        scannedPayload = payload;
        await prepare(askOrAnswer);
      }
      return payload !== null;
    },

    async confirmMerge() {
      if (getStatus() === 'confirming') {
        await prepare(saveAnswer);
      }
    },

    /** Returns to `idle`. Once the key has arrived, the link is finished instead. */
    reset: () =>
      runner.runExclusive(async () => {
        if (getStatus() !== 'finishing' && !keyItem.getValue()) {
          await answerItem.remove();
          scannedPayload = null;
          setStatus('idle');
        }
      }),

    /** Runs before sync starts, which must not see a half-joined phone. */
    async start() {
      await sync.suspend();
      setStatus('idle');
      runner.start();
    },

    stop: runner.stop,
  };
}
