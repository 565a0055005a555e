import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
} from '../../services/validation/entity-schemas';
import type { Session } from '../../types/entities';
import { areArraysEqual, groupByKey } from '../../utils/array-utils';
import type { SliceCodec } from '../types';

const PRESENT_CODE = 'P';
const ABSENT_CODE = 'A';

const encodedClassSchema = z.object({
  classId: idSchema,
  /** The distinct `markedIds` lists of the class. */
  rosters: z.array(z.array(z.string())),
  sessions: z.array(
    z.object({
      id: z.string(),
      date: localDateSchema,
      updatedAt: z.string(),
      rosterIndex: z.number(),
      /** One code for each id in `rosters[rosterIndex]`. */
      marks: z.string().regex(/^[PA]*$/),
    }),
  ),
});

type EncodedClass = z.infer<typeof encodedClassSchema>;

interface CacheEntry {
  sessions: Session[];
  json: string;
}

function encodeMarks({ markedIds, presentIds }: Session): string {
  const presentIdSet = new Set(presentIds);
  return markedIds
    .map(id => (presentIdSet.has(id) ? PRESENT_CODE : ABSENT_CODE))
    .join('');
}

function encodeClass(classId: string, sessions: Session[]): EncodedClass {
  const rosters: string[][] = [];
  const encodedSessions = sessions.map(session => {
    const { id, date, updatedAt, markedIds } = session;
    let rosterIndex = rosters.findIndex(ids => areArraysEqual(ids, markedIds));
    if (rosterIndex === -1) {
      rosterIndex = rosters.length;
      rosters.push(markedIds);
    }
    return { id, date, updatedAt, rosterIndex, marks: encodeMarks(session) };
  });
  return { classId, rosters, sessions: encodedSessions };
}

function decodeClass({ classId, rosters, sessions }: EncodedClass): Session[] {
  return sessions.map(({ id, date, updatedAt, rosterIndex, marks }) => {
    const markedIds = rosters[rosterIndex];
    if (markedIds?.length !== marks.length) {
      throw new Error(
        `Session id=${id}: no roster of length ${marks.length} at rosterIndex=${rosterIndex}`,
      );
    }
    const presentIds = markedIds.filter(
      (_id, index) => marks[index] === PRESENT_CODE,
    );
    return { id, classId, date, presentIds, markedIds, updatedAt };
  });
}

/** Caches the JSON of each class, so a save encodes only the class that changed. */
export function createSessionCodec(): SliceCodec<Session[]> {
  const cache = new Map<string, CacheEntry>();

  function getClassJson(classId: string, sessions: Session[]): string {
    const entry = cache.get(classId);
    if (entry && areArraysEqual(entry.sessions, sessions)) {
      return entry.json;
    }
    const json = JSON.stringify(encodeClass(classId, sessions));
    cache.set(classId, { sessions, json });
    return json;
  }

  return {
    encodeSlice(sessions) {
      const classJsons = Array.from(
        groupByKey(sessions, session => session.classId),
        ([classId, classSessions]) => getClassJson(classId, classSessions),
      );
      return `[${classJsons.join(',')}]`;
    },

    decodeSlice(json) {
      const encodedClasses = encodedClassSchema.array().parse(JSON.parse(json));
      return encodedClasses.flatMap(decodeClass);
    },
  };
}
