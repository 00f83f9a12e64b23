/**
 * Generated from server/openapi.json by `npm run api:generate`. Do not edit.
 */
import * as zod from 'zod';

export const Plan = zod
  .enum(['free', 'comfort', 'pro'])
  .describe('Ordered from the lowest plan to the highest.');

/** @typedef {zod.input<typeof Plan>} Plan */
/** @typedef {zod.output<typeof Plan>} PlanOutput */

export const planLimitsMaxRecordingSecMin = 0;

export const PlanLimits = zod
  .object({
    journalCount: zod
      .int()
      .nullable()
      .describe('Applied by the app, because the server cannot read journals.'),
    maxRecordingSec: zod.int().min(planLimitsMaxRecordingSecMin),
    pdfExport: zod.boolean(),
    summariesPerDay: zod.int(),
    sync: zod.boolean(),
    transcriptionsPerDay: zod.int().nullable(),
  })
  .describe('A null count is unlimited.');

/** @typedef {zod.input<typeof PlanLimits>} PlanLimits */
/** @typedef {zod.output<typeof PlanLimits>} PlanLimitsOutput */

export const LimitsByPlan = zod.object({
  comfort: PlanLimits,
  free: PlanLimits,
  pro: PlanLimits,
});

/** @typedef {zod.input<typeof LimitsByPlan>} LimitsByPlan */
/** @typedef {zod.output<typeof LimitsByPlan>} LimitsByPlanOutput */

export const Usage = zod
  .object({
    date: zod.iso.date(),
    recordingSec: zod.int(),
    summaries: zod.int(),
    transcriptions: zod.int(),
  })
  .describe("Completed work on the account's current local day.");

/** @typedef {zod.input<typeof Usage>} Usage */
/** @typedef {zod.output<typeof Usage>} UsageOutput */

export const accountDeviceCountMin = 0;

export const Account = zod.object({
  deviceCount: zod.int().min(accountDeviceCountMin),
  entitledPlan: Plan.describe('The plan that restoring purchases returns to.'),
  id: zod.uuid(),
  limits: LimitsByPlan,
  plan: Plan,
  resetsAt: zod.iso
    .datetime({ offset: true })
    .describe('When `usage` returns to zero.'),
  timeZone: zod.string(),
  usage: Usage,
});

/** @typedef {zod.input<typeof Account>} Account */
/** @typedef {zod.output<typeof Account>} AccountOutput */

export const RecordType = zod.enum(['journal', 'entry', 'summary']);

/** @typedef {zod.input<typeof RecordType>} RecordType */
/** @typedef {zod.output<typeof RecordType>} RecordTypeOutput */

export const Blob = zod
  .object({
    ciphertext: zod.string(),
    deleted: zod.boolean(),
    id: zod.uuid(),
    nonce: zod.string(),
    recordType: RecordType,
    sequence: zod.int(),
    updatedAt: zod.iso.datetime({ offset: true }),
    version: zod.int(),
  })
  .describe('An encrypted record as the server stores it.');

/** @typedef {zod.input<typeof Blob>} Blob */
/** @typedef {zod.output<typeof Blob>} BlobOutput */

export const blobWriteBaseSequenceMin = 0;

export const blobWriteCiphertextMin = 4;

export const blobWriteNonceMin = 32;
export const blobWriteNonceMax = 32;

export const blobWriteVersionMin = 0;

export const BlobWrite = zod.object({
  baseSequence: zod
    .int()
    .min(blobWriteBaseSequenceMin)
    .nullish()
    .describe(
      'The sequence of the blob that this write replaces, or 0 for a new record.',
    ),
  ciphertext: zod
    .string()
    .min(blobWriteCiphertextMin)
    .describe('At most 256 KiB.'),
  deleted: zod.boolean().optional(),
  nonce: zod
    .string()
    .min(blobWriteNonceMin)
    .max(blobWriteNonceMax)
    .describe('24 bytes.'),
  recordType: RecordType,
  updatedAt: zod.iso
    .datetime({ offset: true })
    .nullish()
    .describe("Kept to the millisecond. The default is the server's time."),
  version: zod.int().min(blobWriteVersionMin),
});

/** @typedef {zod.input<typeof BlobWrite>} BlobWrite */
/** @typedef {zod.output<typeof BlobWrite>} BlobWriteOutput */

export const BlobBatchItem = BlobWrite.and(
  zod.object({
    id: zod.uuid(),
  }),
);

/** @typedef {zod.input<typeof BlobBatchItem>} BlobBatchItem */
/** @typedef {zod.output<typeof BlobBatchItem>} BlobBatchItemOutput */

export const blobBatchBlobsMax = 500;

export const BlobBatch = zod.object({
  blobs: zod
    .array(BlobBatchItem)
    .max(blobBatchBlobsMax)
    .describe('At most 500 blobs with distinct ids, and 4 MiB of ciphertext.'),
  since: zod
    .string()
    .nullish()
    .describe(
      "The device's cursor. If it is invalid, the answer is `cursor_invalid` and nothing is written.",
    ),
});

/** @typedef {zod.input<typeof BlobBatch>} BlobBatch */
/** @typedef {zod.output<typeof BlobBatch>} BlobBatchOutput */

export const BlobWriteStatus = zod.enum(['stored', 'conflict']);

/** @typedef {zod.input<typeof BlobWriteStatus>} BlobWriteStatus */
/** @typedef {zod.output<typeof BlobWriteStatus>} BlobWriteStatusOutput */

export const BlobWriteResult = zod.object({
  blob: zod
    .union([
      Blob.describe(
        'On a conflict: the stored blob, or null when the server has none. It is absent once the\nreply holds 4 MiB of ciphertext; pull, or send the write again, to get it.',
      ),
      zod.null(),
    ])
    .optional(),
  id: zod.uuid(),
  sequence: zod.int().optional().describe('Present when the blob is stored.'),
  status: BlobWriteStatus,
});

/** @typedef {zod.input<typeof BlobWriteResult>} BlobWriteResult */
/** @typedef {zod.output<typeof BlobWriteResult>} BlobWriteResultOutput */

export const BlobBatchResult = zod.object({
  cursor: zod
    .string()
    .optional()
    .describe(
      "A cursor past this batch. It is present if the request's `since` left no blob unread.",
    ),
  results: zod.array(BlobWriteResult).describe('In the order of the request.'),
});

/** @typedef {zod.input<typeof BlobBatchResult>} BlobBatchResult */
/** @typedef {zod.output<typeof BlobBatchResult>} BlobBatchResultOutput */

export const blobPageRemainingCountMin = 0;

export const BlobPage = zod.object({
  blobs: zod.array(Blob),
  cursor: zod.string().describe('The `since` of the next request.'),
  hasMore: zod.boolean(),
  remainingCount: zod
    .int()
    .min(blobPageRemainingCountMin)
    .describe('The number of blobs after this page.'),
});

/** @typedef {zod.input<typeof BlobPage>} BlobPage */
/** @typedef {zod.output<typeof BlobPage>} BlobPageOutput */

export const BlobSequence = zod.object({
  sequence: zod.int(),
});

/** @typedef {zod.input<typeof BlobSequence>} BlobSequence */
/** @typedef {zod.output<typeof BlobSequence>} BlobSequenceOutput */

export const Device = zod.object({
  id: zod.uuid(),
  isCurrent: zod.boolean(),
  linkedAt: zod.iso.datetime({ offset: true }),
  name: zod.string(),
});

/** @typedef {zod.input<typeof Device>} Device */
/** @typedef {zod.output<typeof Device>} DeviceOutput */

export const DeviceList = zod.object({
  devices: zod.array(Device),
});

/** @typedef {zod.input<typeof DeviceList>} DeviceList */
/** @typedef {zod.output<typeof DeviceList>} DeviceListOutput */

export const EmailConfirmation = zod.object({
  code: zod.string(),
});

/** @typedef {zod.input<typeof EmailConfirmation>} EmailConfirmation */
/** @typedef {zod.output<typeof EmailConfirmation>} EmailConfirmationOutput */

export const Language = zod.enum(['en', 'es', 'fr', 'ru', 'th', 'uk', 'zh']);

/** @typedef {zod.input<typeof Language>} Language */
/** @typedef {zod.output<typeof Language>} LanguageOutput */

export const EmailRequest = zod.object({
  address: zod.email(),
  language: Language.describe('The language of the code and of later notices.'),
});

/** @typedef {zod.input<typeof EmailRequest>} EmailRequest */
/** @typedef {zod.output<typeof EmailRequest>} EmailRequestOutput */

export const EmailSettings = zod.object({
  address: zod.string().nullable().describe('The confirmed address.'),
  isAvailable: zod
    .boolean()
    .describe('False when the server cannot send mail.'),
  pendingAddress: zod
    .string()
    .nullable()
    .describe('An address whose code is still valid.'),
});

/** @typedef {zod.input<typeof EmailSettings>} EmailSettings */
/** @typedef {zod.output<typeof EmailSettings>} EmailSettingsOutput */

export const ErrorCode = zod.enum([
  'unauthorized',
  'device_revoked',
  'quota_exceeded',
  'recording_too_long',
  'plan_required',
  'not_found',
  'method_not_allowed',
  'sync_conflict',
  'cursor_invalid',
  'purchase_unavailable',
  'account_gone',
  'link_expired',
  'payload_too_large',
  'invalid_request',
  'audio_unreadable',
  'no_speech',
  'rate_limited',
  'engine_unavailable',
  'service_unavailable',
  'internal_error',
]);

/** @typedef {zod.input<typeof ErrorCode>} ErrorCode */
/** @typedef {zod.output<typeof ErrorCode>} ErrorCodeOutput */

export const ErrorReason = zod
  .enum([
    'not_configured',
    'device_limit',
    'storage_full',
    'code_incorrect',
    'code_expired',
    'mail_failed',
  ])
  .describe('Distinguishes causes that share a code.');

/** @typedef {zod.input<typeof ErrorReason>} ErrorReason */
/** @typedef {zod.output<typeof ErrorReason>} ErrorReasonOutput */

export const ErrorBody = zod.object({
  blob: zod
    .union([
      Blob.describe(
        'With `sync_conflict`: the stored blob, or null when the server has none.',
      ),
      zod.null(),
    ])
    .optional(),
  code: ErrorCode,
  limit: zod.int().optional(),
  message: zod
    .string()
    .describe('For developers; the app shows its own text for each code.'),
  reason: ErrorReason.optional(),
  used: zod.int().optional(),
});

/** @typedef {zod.input<typeof ErrorBody>} ErrorBody */
/** @typedef {zod.output<typeof ErrorBody>} ErrorBodyOutput */

export const EventType = zod.enum([
  'ready',
  'blobs',
  'link',
  'plan',
  'devices',
]);

/** @typedef {zod.input<typeof EventType>} EventType */
/** @typedef {zod.output<typeof EventType>} EventTypeOutput */

export const EventMessage = zod
  .object({
    type: EventType,
  })
  .describe('A server message on `/events`.');

/** @typedef {zod.input<typeof EventMessage>} EventMessage */
/** @typedef {zod.output<typeof EventMessage>} EventMessageOutput */

export const EventsHandshake = zod
  .object({
    token: zod.string(),
  })
  .describe("The client's first message on `/events`.");

/** @typedef {zod.input<typeof EventsHandshake>} EventsHandshake */
/** @typedef {zod.output<typeof EventsHandshake>} EventsHandshakeOutput */

export const Health = zod.object({
  status: zod.string(),
});

/** @typedef {zod.input<typeof Health>} Health */
/** @typedef {zod.output<typeof Health>} HealthOutput */

export const LinkAnswer = zod.object({
  deviceName: zod.string(),
  devicePublicKey: zod.string(),
  ephemeralPublicKey: zod.string(),
  mac: zod.string(),
});

/** @typedef {zod.input<typeof LinkAnswer>} LinkAnswer */
/** @typedef {zod.output<typeof LinkAnswer>} LinkAnswerOutput */

export const linkAnswerRequestEphemeralPublicKeyMin = 44;
export const linkAnswerRequestEphemeralPublicKeyMax = 44;

export const linkAnswerRequestMacMin = 44;
export const linkAnswerRequestMacMax = 44;

export const LinkAnswerRequest = zod.object({
  ephemeralPublicKey: zod
    .string()
    .min(linkAnswerRequestEphemeralPublicKeyMin)
    .max(linkAnswerRequestEphemeralPublicKeyMax),
  mac: zod
    .string()
    .min(linkAnswerRequestMacMin)
    .max(linkAnswerRequestMacMax)
    .describe('HMAC-SHA-256 under the secret in the QR code.'),
});

/** @typedef {zod.input<typeof LinkAnswerRequest>} LinkAnswerRequest */
/** @typedef {zod.output<typeof LinkAnswerRequest>} LinkAnswerRequestOutput */

export const LinkCode = zod.object({
  code: zod.string().describe('32 random bytes in base64url.'),
  expiresAt: zod.iso.datetime({ offset: true }),
});

/** @typedef {zod.input<typeof LinkCode>} LinkCode */
/** @typedef {zod.output<typeof LinkCode>} LinkCodeOutput */

export const linkKeyRequestEncryptedKeyMin = 4;
export const linkKeyRequestEncryptedKeyMax = 1368;

export const LinkKeyRequest = zod.object({
  encryptedKey: zod
    .string()
    .min(linkKeyRequestEncryptedKeyMin)
    .max(linkKeyRequestEncryptedKeyMax)
    .describe('The master key, encrypted to the new device. At most 1 KiB.'),
});

/** @typedef {zod.input<typeof LinkKeyRequest>} LinkKeyRequest */
/** @typedef {zod.output<typeof LinkKeyRequest>} LinkKeyRequestOutput */

export const linkRequestEphemeralPublicKeyMin = 44;
export const linkRequestEphemeralPublicKeyMax = 44;

export const LinkRequest = zod.object({
  ephemeralPublicKey: zod
    .string()
    .min(linkRequestEphemeralPublicKeyMin)
    .max(linkRequestEphemeralPublicKeyMax),
});

/** @typedef {zod.input<typeof LinkRequest>} LinkRequest */
/** @typedef {zod.output<typeof LinkRequest>} LinkRequestOutput */

export const LinkState = zod.enum([
  'waiting',
  'answered',
  'key_sent',
  'completed',
]);

/** @typedef {zod.input<typeof LinkState>} LinkState */
/** @typedef {zod.output<typeof LinkState>} LinkStateOutput */

export const LinkSession = zod.object({
  answer: zod.union([LinkAnswer, zod.null()]),
  encryptedKey: zod
    .string()
    .nullable()
    .describe('Present in the state `key_sent` only.'),
  expiresAt: zod.iso.datetime({ offset: true }),
  state: LinkState,
});

/** @typedef {zod.input<typeof LinkSession>} LinkSession */
/** @typedef {zod.output<typeof LinkSession>} LinkSessionOutput */

export const PurchaseRequest = zod.object({
  plan: Plan,
});

/** @typedef {zod.input<typeof PurchaseRequest>} PurchaseRequest */
/** @typedef {zod.output<typeof PurchaseRequest>} PurchaseRequestOutput */

export const sessionRequestDeviceNameMin = 1;
export const sessionRequestDeviceNameMax = 100;

export const sessionRequestDeviceSecretMin = 44;
export const sessionRequestDeviceSecretMax = 44;

export const sessionRequestPublicKeyMin = 44;
export const sessionRequestPublicKeyMax = 44;

export const SessionRequest = zod.object({
  deviceId: zod.uuid(),
  deviceName: zod
    .string()
    .min(sessionRequestDeviceNameMin)
    .max(sessionRequestDeviceNameMax),
  deviceSecret: zod
    .string()
    .min(sessionRequestDeviceSecretMin)
    .max(sessionRequestDeviceSecretMax)
    .describe('32 random bytes.'),
  publicKey: zod
    .string()
    .min(sessionRequestPublicKeyMin)
    .max(sessionRequestPublicKeyMax)
    .describe("The device's X25519 public key."),
  timeZone: zod
    .string()
    .describe(
      'An IANA name. One that the server does not know never blocks sign-in: the account keeps\nits zone, and a new account gets UTC.',
    ),
});

/** @typedef {zod.input<typeof SessionRequest>} SessionRequest */
/** @typedef {zod.output<typeof SessionRequest>} SessionRequestOutput */

export const SessionToken = zod.object({
  accountId: zod.uuid(),
  expiresAt: zod.iso.datetime({ offset: true }),
  token: zod.string(),
});

/** @typedef {zod.input<typeof SessionToken>} SessionToken */
/** @typedef {zod.output<typeof SessionToken>} SessionTokenOutput */

export const statsReportEntryCountMin = 0;

export const statsReportJournalCountMin = 0;

export const statsReportSummaryCountMin = 0;

export const StatsReport = zod.object({
  entryCount: zod.int().min(statsReportEntryCountMin),
  installId: zod.uuid(),
  journalCount: zod.int().min(statsReportJournalCountMin),
  summaryCount: zod.int().min(statsReportSummaryCountMin),
});

/** @typedef {zod.input<typeof StatsReport>} StatsReport */
/** @typedef {zod.output<typeof StatsReport>} StatsReportOutput */

export const Summary = zod.object({
  body: zod.string(),
  language: zod
    .string()
    .nullable()
    .describe('Null when the sources are in none of the supported languages.'),
});

/** @typedef {zod.input<typeof Summary>} Summary */
/** @typedef {zod.output<typeof Summary>} SummaryOutput */

export const SummaryLevel = zod.enum(['daily', 'weekly', 'monthly']);

/** @typedef {zod.input<typeof SummaryLevel>} SummaryLevel */
/** @typedef {zod.output<typeof SummaryLevel>} SummaryLevelOutput */

export const summaryRequestTextsMin = 1;

export const SummaryRequest = zod.object({
  language: zod
    .string()
    .nullish()
    .describe(
      'The language to write in. If it is omitted or unsupported, the dominant language of\n`texts` is used.',
    ),
  level: SummaryLevel,
  requestId: zod
    .uuid()
    .nullish()
    .describe(
      'A random id. Resending it with the same `texts` within 24 hours is neither charged nor\nrefused.',
    ),
  texts: zod
    .array(zod.string())
    .min(summaryRequestTextsMin)
    .describe(
      'Oldest first, with at most 60,000 Unicode code points in total.',
    ),
});

/** @typedef {zod.input<typeof SummaryRequest>} SummaryRequest */
/** @typedef {zod.output<typeof SummaryRequest>} SummaryRequestOutput */

export const syncStatusBlobCountMin = 0;

export const SyncStatus = zod.object({
  blobCount: zod
    .int()
    .min(syncStatusBlobCountMin)
    .describe('Includes tombstones.'),
});

/** @typedef {zod.input<typeof SyncStatus>} SyncStatus */
/** @typedef {zod.output<typeof SyncStatus>} SyncStatusOutput */

export const TimeZoneRequest = zod.object({
  timeZone: zod.string().describe('An IANA name.'),
});

/** @typedef {zod.input<typeof TimeZoneRequest>} TimeZoneRequest */
/** @typedef {zod.output<typeof TimeZoneRequest>} TimeZoneRequestOutput */

export const Transcription = zod.object({
  durationSec: zod.int().describe('Measured from the decoded audio.'),
  id: zod
    .uuid()
    .describe('Identifies this result; nothing is stored under it.'),
  language: zod.string().nullable(),
  text: zod.string(),
});

/** @typedef {zod.input<typeof Transcription>} Transcription */
/** @typedef {zod.output<typeof Transcription>} TranscriptionOutput */

export const transcriptionFormLanguageMax = 35;

export const TranscriptionForm = zod.object({
  audio: zod
    .instanceof(Blob)
    .describe('ADTS AAC, M4A, WAV or CAF, at most 128 MiB.'),
  language: zod
    .string()
    .max(transcriptionFormLanguageMax)
    .optional()
    .describe(
      'The spoken language, such as `uk`. Omit it for automatic detection.',
    ),
});

/** @typedef {zod.input<typeof TranscriptionForm>} TranscriptionForm */
/** @typedef {zod.output<typeof TranscriptionForm>} TranscriptionFormOutput */
/**
 * @summary Returns the plan, the limits of all plans and today's usage.
 */
export const GetAccountResponse = Account;

/**
 * @summary Erases the account, after which its devices get `account_gone`.
 */
export const DeleteAccountResponse = zod.void();

/**
 * @summary Returns the address that receives security notices.
 */
export const GetEmailResponse = EmailSettings;

/**
 * A confirmed address stays in use until the new one is confirmed. An account may request 5 codes
 * an hour. If the code cannot be sent, the answer is 503 with the reason `mail_failed`.
 * @summary Sends a six-digit code to an address.
 */
export const RequestEmailCodeBody = EmailRequest;

export const RequestEmailCodeResponse = EmailSettings;

/**
 * @summary Erases the confirmed and the pending address.
 */
export const DeleteEmailResponse = zod.void();

/**
 * A refusal is `invalid_request` with the reason `code_incorrect`, or `code_expired` after 15
 * minutes or 5 incorrect codes.
 * @summary Confirms the pending address.
 */
export const ConfirmEmailBody = EmailConfirmation;

export const ConfirmEmailResponse = EmailSettings;

/**
 * The day in progress keeps its reset time.
 * @summary Sets the zone whose midnight resets the quotas.
 */
export const UpdateTimeZoneBody = TimeZoneRequest;

export const UpdateTimeZoneResponse = Account;

/**
 * An unknown device gets a new account; a known device must present its secret.
 * @summary Signs a device in.
 */
export const CreateSessionBody = SessionRequest;

export const CreateSessionResponse = SessionToken;

/**
 * @summary Ends every token of the calling device.
 */
export const DeleteSessionResponse = zod.void();

/**
 * A plan above `entitledPlan` needs a verified purchase, or the answer is `purchase_unavailable`.
 * A downgrade keeps the entitlement and deletes nothing.
 * @summary Upgrades or downgrades.
 */
export const PurchasePlanBody = PurchaseRequest;

export const PurchasePlanResponse = Account;

/**
 * @summary Returns the account to its `entitledPlan`.
 */
export const RestorePurchasesResponse = Account;

/**
 * @summary Lists the account's devices, oldest first.
 */
export const ListDevicesResponse = DeviceList;

/**
 * Revoking the last device erases the account. Repeating a removal succeeds.
 * @summary Revokes a device, which may be the caller.
 */
export const RemoveDeviceParams = zod.object({
  id: zod.uuid().describe('The device id.'),
});

export const RemoveDeviceResponse = zod.void();

/**
 * The client sends an `EventsHandshake`. The server answers `ready`, then sends an `EventMessage`
 * per change; a device is not told of its own blob writes. When the token stops being valid, the
 * server closes the socket with code 1008 and the error code as the reason.
 * @summary Opens a WebSocket for change notifications.
 */
export const OpenEventsResponse = zod.void();

/**
 * @summary Succeeds when the database answers.
 */
export const GetHealthResponse = Health;

/**
 * Requires Pro. An account with 10 devices gets `quota_exceeded` with the reason `device_limit`.
 * @summary Creates a single-use code that is valid for 5 minutes.
 */
export const CreateLinkBody = LinkRequest;

export const CreateLinkResponse = LinkCode;

/**
 * Once the key is sent, the session stays readable after the code expires.
 * @summary Returns a link session to either of its two devices.
 */
export const GetLinkParams = zod.object({
  code: zod.string().describe('The code from `createLink`.'),
});

export const GetLinkResponse = LinkSession;

/**
 * The first answer uses the code up. Repeating that same answer succeeds.
 * @summary Answers a code from the new device, on any plan.
 */
export const AnswerLinkParams = zod.object({
  code: zod.string().describe('The code from `createLink`.'),
});

export const AnswerLinkBody = LinkAnswerRequest;

export const AnswerLinkResponse = zod.void();

/**
 * The first call may come up to 7 days after the code expires, and a repeat at any time. The
 * device's former account is erased if no device remains in it.
 * @summary Moves the answering device to the account; its token stays valid.
 */
export const CompleteLinkParams = zod.object({
  code: zod.string().describe('The code from `createLink`.'),
});

export const CompleteLinkResponse = Account;

/**
 * Repeating the call succeeds and keeps the first key.
 * @summary Sends the encrypted master key from the device that created the code.
 */
export const SendLinkKeyParams = zod.object({
  code: zod.string().describe('The code from `createLink`.'),
});

export const SendLinkKeyBody = LinkKeyRequest;

export const SendLinkKeyResponse = zod.void();

/**
 * It takes no token, and the caller's address is not stored.
 * @summary Replaces the counts of an installation.
 */
export const ReportStatsBody = StatsReport;

export const ReportStatsResponse = zod.void();

/**
 * Only a success uses quota.
 * @summary Summarizes entries, or summaries of the level below.
 */
export const CreateSummaryBody = SummaryRequest;

export const CreateSummaryResponse = Summary;

/**
 * Requires Pro. After `cursor_invalid`, read from the start and upload what the server lacks.
 * @summary Returns the next blobs in the order of their writing, at most 500 and 4 MiB.
 */
export const ListBlobsQueryParams = zod.object({
  since: zod
    .string()
    .optional()
    .describe(
      'The `cursor` of the previous page. Omit it to read from the start.',
    ),
});

export const ListBlobsResponse = BlobPage;

/**
 * @summary Writes a batch of blobs, each under the rules of a single write.
 */
export const WriteBlobBatchBody = BlobBatch;

export const WriteBlobBatchResponse = BlobBatchResult;

/**
 * @summary Deletes the server's copy and invalidates every cursor, on any plan.
 */
export const DeleteBlobsResponse = zod.void();

/**
 * Requires Pro. A stale `baseSequence`, a lower version, or an equal version with an earlier
 * `updatedAt` gets `sync_conflict` with the stored blob. Repeating a write succeeds.
 * @summary Writes one blob.
 */
export const WriteBlobParams = zod.object({
  id: zod.uuid().describe('The record id.'),
});

export const WriteBlobBody = BlobWrite;

export const WriteBlobResponse = BlobSequence;

/**
 * @summary Tells whether the server holds a copy, on any plan.
 */
export const GetSyncStatusResponse = SyncStatus;

/**
 * Only a success uses quota. Resending the same bytes within 24 hours is neither charged nor
 * refused. The refusals are `quota_exceeded`, `recording_too_long`, `audio_unreadable`,
 * `no_speech`, `payload_too_large` and `engine_unavailable`.
 * @summary Transcribes a recording.
 */
export const CreateTranscriptionBody = TranscriptionForm;

export const CreateTranscriptionResponse = Transcription;
