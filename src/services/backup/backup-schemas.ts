import moment from 'moment';
import { z } from 'zod';
import type { Register, Timestamp } from '../../types/entities';
import {
  classGroupSchema,
  idSchema,
  localDateSchema,
  studentSchema,
  timestampSchema,
} from '../validation/entity-schemas';

export const BACKUP_FORMAT = 'attendance-backup';
export const BACKUP_VERSION = 1;

export interface BackupFile extends Register {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: Timestamp;
}

/** Converts the ISO 8601 forms that storage rejects, such as a "+0530" offset. */
const isoTimestampSchema = timestampSchema.or(
  z
    .string()
    .transform(text => moment(text, moment.ISO_8601, true).toISOString())
    .pipe(timestampSchema),
);

/** Does not visit the elements, unlike z.array(z.unknown()). */
const uncheckedArraySchema = z.custom<unknown[]>(Array.isArray);

/** The first issue is the one reported, so `format` and `version` come first. */
export const backupEnvelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: isoTimestampSchema,
  classes: uncheckedArraySchema,
  students: uncheckedArraySchema,
  sessions: uncheckedArraySchema,
});

export const backupClassSchema = classGroupSchema.extend({
  createdAt: isoTimestampSchema,
  updatedAt: isoTimestampSchema,
});

export const backupStudentSchema = studentSchema.extend({
  createdAt: isoTimestampSchema,
  // Many serializers write an unset field as null.
  withdrawalDate: localDateSchema
    .or(z.null().transform(() => undefined))
    .optional(),
});

/** The id arrays are most of a file. resolveReferences checks their elements. */
export const backupSessionSchema = z.object({
  id: idSchema,
  classId: idSchema,
  date: localDateSchema,
  presentIds: uncheckedArraySchema,
  markedIds: uncheckedArraySchema,
  updatedAt: isoTimestampSchema,
});

export type UnresolvedSession = z.infer<typeof backupSessionSchema>;
