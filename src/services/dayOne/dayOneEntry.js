import { z } from 'zod';
import { joinParagraphs } from '../../utils/text';
import { formatTimeZone } from '../../utils/timeZones';
import { convertMarkdown, escapeMarkdown, unescapeMarkdown } from './markdown';

const EARLIEST_TIME = Date.UTC(1600, 0);
const LATEST_TIME = Date.UTC(9999, 0);
const DATE_OFFSET = /[+-]\d\d:\d\d$/;

const timeSchema = z.int().min(EARLIEST_TIME).max(LATEST_TIME);
/** RFC 3339 allows a space for the `T`, and ISO 8601 an offset without a colon. */
const normalizeDate = date =>
  date
    .trim()
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

const dateSchema = z
  .string()
  .transform(normalizeDate)
  .pipe(z.iso.datetime({ offset: true }))
  .refine(date => timeSchema.safeParse(Date.parse(date)).success);
const ignoreInvalid = schema => schema.optional().catch(undefined);
const attachmentsSchema = ignoreInvalid(z.array(z.unknown()));

// A field that holds words or the date must be valid; the others may be ignored.
const entrySchema = z.object({
  creationDate: dateSchema,
  text: z.string().nullish(),
  richText: ignoreInvalid(z.string()),
  tags: z.array(z.coerce.string()).nullish(),
  uuid: ignoreInvalid(z.string()),
  timeZone: ignoreInvalid(z.string()),
  location: ignoreInvalid(z.object({ timeZoneName: z.string().optional() })),
  photos: attachmentsSchema,
  audios: attachmentsSchema,
  videos: attachmentsSchema,
  pdfAttachments: attachmentsSchema,
  // What Day One's fields cannot carry from a Hushleaf export.
  hushleaf: ignoreInvalid(
    z.object({
      createdAt: timeSchema,
      kind: z.enum(['voice', 'text']),
      durationSec: z.int().nullable(),
      language: z.string().nullable(),
    }),
  ),
});

const richTextSchema = z.object({
  contents: z.array(z.object({ text: z.string().default('') })),
});

/** Null if `richText` is not in the form that Day One writes. */
function readRichText(richText) {
  try {
    const { contents } = richTextSchema.parse(JSON.parse(richText));
    return contents.map(run => run.text).join('');
  } catch {
    return null;
  }
}

function getBody({ text, richText, tags, hushleaf }) {
  if (hushleaf) {
    return unescapeMarkdown(text ?? '');
  }
  const markdown = text || escapeMarkdown(readRichText(richText) ?? '');
  const tagLine = (tags ?? []).map(tag => `#${tag}`).join(' ');
  return joinParagraphs(convertMarkdown(markdown), tagLine);
}

function getTimeZone({ timeZone, location, creationDate }) {
  const offset = DATE_OFFSET.exec(creationDate)?.[0];
  return timeZone || location?.timeZoneName || (offset && `GMT${offset}`);
}

/** A Hushleaf export has the milliseconds that `creationDate` lacks. */
function getCreationTime({ creationDate, hushleaf }) {
  const time = Date.parse(creationDate);
  const isSameSecond = Math.abs(hushleaf?.createdAt - time) < 1000;
  return isSameSecond ? hushleaf.createdAt : time;
}

/**
 * Reads one item of `entries`. Returns `{invalidField}` if its date or its text
 * cannot be read.
 */
export function parseDayOneEntry(value) {
  const { data, error } = entrySchema.safeParse(value);
  if (error) {
    return { invalidField: error.issues[0].path[0] ?? 'creationDate' };
  }
  const countItems = field => data[field]?.length ?? 0;
  return {
    uuid: data.uuid,
    timeZone: getTimeZone(data),
    fields: {
      kind: 'text',
      durationSec: null,
      language: null,
      ...data.hushleaf,
      createdAt: getCreationTime(data),
      body: getBody(data),
    },
    attachments: {
      photoCount: countItems('photos'),
      audioCount: countItems('audios'),
      otherCount: countItems('videos') + countItems('pdfAttachments'),
    },
  };
}

/** Day One writes whole seconds. */
const formatDate = time => new Date(time).toISOString().replace(/\.\d+/, '');

export function toDayOneEntry(entry) {
  const { createdAt, kind, durationSec, language } = entry;
  return {
    uuid: entry.id.replaceAll('-', '').toUpperCase(),
    creationDate: formatDate(createdAt),
    modifiedDate: formatDate(entry.updatedAt),
    timeZone: formatTimeZone(entry.utcOffsetMinutes),
    starred: false,
    text: escapeMarkdown(entry.body),
    hushleaf: { createdAt, kind, durationSec, language },
  };
}
