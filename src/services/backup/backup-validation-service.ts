import { z } from 'zod';
import { InvalidBackupError } from './backup-error';
import {
  backupClassSchema,
  backupEnvelopeSchema,
  backupSessionSchema,
  backupStudentSchema,
  type BackupFile,
} from './backup-schemas';
import { resolveReferences } from './reference-service';
import {
  describeEnvelopeIssue,
  describeRecordIssue,
} from './schema-issue-service';

/** Stops at the first invalid record, whereas z.array collects every issue. */
function parseRecords<Entity>(
  records: unknown[],
  schema: z.ZodType<Entity>,
  recordLabel: string,
): Entity[] {
  // Without z.compile, validating a typical file takes over twice as long.
  const compiledSchema = z.compile(schema);
  return records.map((record, index) => {
    const { data, error } = compiledSchema.safeParse(record);
    if (error) {
      const subject = `${recordLabel} ${index + 1} in this file`;
      throw new InvalidBackupError(
        describeRecordIssue(error.issues[0], subject),
      );
    }
    return data;
  });
}

/** Returns the backup without its unknown keys, or throws InvalidBackupError. */
export function validateBackup(content: unknown): BackupFile {
  const { data: envelope, error } = backupEnvelopeSchema.safeParse(content, {
    reportInput: true,
  });
  if (error) {
    throw new InvalidBackupError(describeEnvelopeIssue(error.issues[0]));
  }
  const register = resolveReferences(
    parseRecords(envelope.classes, backupClassSchema, 'class'),
    parseRecords(envelope.students, backupStudentSchema, 'student'),
    parseRecords(envelope.sessions, backupSessionSchema, 'day'),
  );
  return { ...envelope, ...register };
}
