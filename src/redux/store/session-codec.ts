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

// Memoized, so a save encodes the marks of only the session that changed.
const encodeMarks = weakMapMemoize(({ markedIds, presentIds }: Session) => {
  const presentIdSet = new Set(presentIds);
  return markedIds
    .map(id => (presentIdSet.has(id) ? PRESENT_CODE : ABSENT_CODE))
    .join('');
});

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

/** Removes the few absent ids from a copy, to avoid a callback for each id. */
function decodePresentIds(markedIds: string[], marks: string): string[] {
  const presentIds = markedIds.slice();
  let absentIndex = marks.indexOf(ABSENT_CODE);
  for (let removedCount = 0; absentIndex !== -1; removedCount += 1) {
    presentIds.splice(absentIndex - removedCount, 1);
    absentIndex = marks.indexOf(ABSENT_CODE, absentIndex + 1);
  }
  return presentIds;
}

function decodeClass({ classId, rosters, sessions }: EncodedClass): Session[] {
  return sessions.map(({ id, date, updatedAt, rosterIndex, marks }) => {
    const markedIds = rosters[rosterIndex];
    if (markedIds?.length !== marks.length) {
      throw new Error(
        `Session id=${id}: no roster of length ${marks.length} at rosterIndex=${rosterIndex}`,
      );
    }
    const presentIds = decodePresentIds(markedIds, marks);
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

    decodeSlice(json) {
      const encodedClasses = encodedClassSchema.array().parse(JSON.parse(json));
      return encodedClasses.flatMap(encodedClass => {
        const sessions = decodeClass(encodedClass);
        cache.set(encodedClass.classId, {
          sessions,
          json: JSON.stringify(encodedClass),
        });
        return sessions;
      });
    },
  };
}
