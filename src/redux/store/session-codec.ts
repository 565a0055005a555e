import { weakMapMemoize } from '@reduxjs/toolkit';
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

const encodedClassSchema = z.compile(
  z.object({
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
  }),
);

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
  const indexByRosterJson = new Map<string, number>();
  // Memoized because loaded sessions share their `markedIds` arrays.
  const getRosterIndex = weakMapMemoize((markedIds: string[]) => {
    const json = JSON.stringify(markedIds);
    const rosterIndex = indexByRosterJson.get(json) ?? rosters.length;
    indexByRosterJson.set(json, rosterIndex);
    rosters[rosterIndex] = markedIds;
    return rosterIndex;
  });

  const encodedSessions = sessions.map(session => ({
    id: session.id,
    date: session.date,
    updatedAt: session.updatedAt,
    rosterIndex: getRosterIndex(session.markedIds),
    marks: encodeMarks(session),
  }));
  return encodedClassSchema.parse({
    classId,
    rosters,
    sessions: encodedSessions,
  });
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
  let cache = new Map<string, CacheEntry>();

  function getCacheEntry(classId: string, sessions: Session[]): CacheEntry {
    const entry = cache.get(classId);
    if (entry && areArraysEqual(entry.sessions, sessions)) {
      return entry;
    }
    return { sessions, json: JSON.stringify(encodeClass(classId, sessions)) };
  }

  return {
    encodeSlice(sessions) {
      // Rebuilt on each call, which releases the entries of deleted classes.
      cache = new Map(
        Array.from(
          groupByKey(sessions, session => session.classId),
          ([classId, group]) => [classId, getCacheEntry(classId, group)],
        ),
      );
      return `[${Array.from(cache.values(), ({ json }) => json).join(',')}]`;
    },

    decodeSlice: json =>
      encodedClassSchema.array().parse(JSON.parse(json)).flatMap(decodeClass),
  };
}
