import { z } from 'zod';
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
  // Without z.compile, validation takes most of the start-up time.
  const compiledSchema = z.compile(schema);
  return {
    encodeSlice: slice => JSON.stringify(compiledSchema.parse(slice)),
    decodeSlice: json => compiledSchema.parse(JSON.parse(json)),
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
