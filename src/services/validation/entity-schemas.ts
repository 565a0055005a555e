import { z } from 'zod';
import {
  MAX_CLASS_NAME_LENGTH,
  MAX_ROLL_NUMBER_LENGTH,
  MAX_STUDENT_NAME_LENGTH,
} from '../../constants/limits';
import type {
  ClassGroup,
  SessionDraft,
  Settings,
  Student,
} from '../../types/entities';

export const idSchema = z.string().min(1);
export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true, local: true });

export const classGroupSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_CLASS_NAME_LENGTH),
  note: z.string().nullable(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<ClassGroup>;

export const studentSchema = z.object({
  id: idSchema,
  classId: idSchema,
  name: z.string().min(1).max(MAX_STUDENT_NAME_LENGTH),
  rollNo: z.string().max(MAX_ROLL_NUMBER_LENGTH).nullable(),
  createdAt: timestampSchema,
  order: z.number(),
  withdrawalDate: localDateSchema.optional(),
  enrollmentGaps: z
    .array(z.object({ startDate: localDateSchema, endDate: localDateSchema }))
    .optional(),
}) satisfies z.ZodType<Student>;

export const sessionDraftSchema = z.object({
  classId: idSchema,
  date: localDateSchema,
  presentIds: z.array(idSchema),
  markedIds: z.array(idSchema),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<SessionDraft>;

export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  markingLayout: z.enum(['list', 'grid']),
  lastBackupAt: timestampSchema.nullable(),
}) satisfies z.ZodType<Settings>;
