import type { z } from 'zod';
import {
  classGroupSchema,
  sessionDraftSchema,
  settingsSchema,
  studentSchema,
} from '../../services/validation/entity-schemas';
import type { RootState, SliceCodec, SliceName } from '../types';
import { createSessionCodec } from './session-codec';

type SliceCodecs = { [Name in SliceName]: SliceCodec<RootState[Name]> };

function createJsonCodec<Slice>(schema: z.ZodType<Slice>): SliceCodec<Slice> {
  return {
    encodeSlice: slice => JSON.stringify(slice),
    decodeSlice: json => schema.parse(JSON.parse(json)),
  };
}

export function createSliceCodecs(): SliceCodecs {
  return {
    classes: createJsonCodec(classGroupSchema.array()),
    students: createJsonCodec(studentSchema.array()),
    sessions: createSessionCodec(),
    drafts: createJsonCodec(sessionDraftSchema.array()),
    settings: createJsonCodec(settingsSchema),
  };
}
