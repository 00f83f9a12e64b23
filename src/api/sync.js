import { z } from 'zod';
import {
  BlobBatchResult,
  BlobPage,
  BlobWriteResult,
  SyncStatus,
} from './generated/schemas';
import { PATHS } from './paths';

/** A page or batch holds up to 4 MiB. */
const TRANSFER_TIMEOUT_MS = 60_000;

// The caller validates each blob, so that a malformed one spoils no other.
const pageSchema = BlobPage.extend({ blobs: z.array(z.unknown()) });
const batchResultSchema = BlobBatchResult.extend({
  results: z.array(BlobWriteResult.extend({ blob: z.unknown().optional() })),
});

export const createSyncApi = http => ({
  listBlobs: ({ cursor, signal }) =>
    http.request({
      url: PATHS.blobs,
      params: { since: cursor },
      signal,
      schema: pageSchema,
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  writeBlobs: ({ blobs, cursor, signal }) =>
    http.request({
      method: 'post',
      url: PATHS.blobs,
      data: { blobs, since: cursor },
      signal,
      schema: batchResultSchema,
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  deleteBlobs: () => http.request({ method: 'delete', url: PATHS.blobs }),
  countBlobs: async () =>
    (await http.request({ url: PATHS.syncStatus, schema: SyncStatus }))
      .blobCount,
});
