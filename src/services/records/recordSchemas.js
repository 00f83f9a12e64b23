import { z } from 'zod';

// Loose objects keep the fields that a later release adds.
const baseSchema = z.looseObject({
  id: z.string(),
  recordType: z.enum(['journal', 'entry', 'summary']),
  version: z.int().positive(),
  updatedAt: z.int(),
  writerVersions: z.record(z.string(), z.int()).default({}),
});

const tombstoneSchema = baseSchema.extend({ deletedAt: z.int() });

const liveSchema = baseSchema.extend({
  createdAt: z.int(),
  deletedAt: z.null(),
});

const LIVE_SCHEMAS = {
  journal: liveSchema.extend({
    name: z.string(),
    icon: z.string(),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
  }),
  entry: liveSchema.extend({
    journalId: z.string(),
    kind: z.enum(['voice', 'text']),
    body: z.string(),
    durationSec: z.int().nullable(),
    language: z.string().nullable(),
    localDate: z.iso.date(),
    utcOffsetMinutes: z.number(),
    conflictOf: z.string().optional(),
  }),
  summary: liveSchema.extend({
    journalId: z.string(),
    level: z.enum(['daily', 'weekly', 'monthly']),
    periodStart: z.iso.date(),
    periodEnd: z.iso.date(),
    sourceIds: z.array(z.string()),
    sourceType: z.enum(['entries', 'summaries']).optional(),
    sourceDigest: z.string().optional(),
    isInputCut: z.boolean().optional(),
    body: z.string(),
  }),
};

export const isTombstone = record => record.deletedAt !== null;

/** Throws a ZodError for an invalid record. */
export function parseRecord(record) {
  const schema = isTombstone(record)
    ? tombstoneSchema
    : LIVE_SCHEMAS[record.recordType];
  return schema.parse(record);
}
