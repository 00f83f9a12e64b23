import { Account, LinkCode, LinkSession } from './generated/schemas';
import { PATHS } from './paths';

export const createLinkApi = http => ({
  createLink: ephemeralPublicKey =>
    http.request({
      method: 'post',
      url: PATHS.links,
      data: { ephemeralPublicKey },
      schema: LinkCode,
    }),
  getLink: (code, signal) =>
    http.request({ url: PATHS.link(code), signal, schema: LinkSession }),
  sendAnswer: (code, data, signal) =>
    http.request({ method: 'post', url: PATHS.linkAnswer(code), data, signal }),
  sendKey: (code, encryptedKey, signal) =>
    http.request({
      method: 'put',
      url: PATHS.linkKey(code),
      data: { encryptedKey },
      signal,
    }),
  completeLink: (code, signal) =>
    http.request({
      method: 'post',
      url: PATHS.linkCompletion(code),
      signal,
      schema: Account,
    }),
});
