import fc from 'fast-check';
import { createSessionCodec } from '../../../src/redux/store/session-codec';
import { groupByKey } from '../../../src/utils/array-utils';
import { buildSession, TODAY, YESTERDAY } from '../../support/builders';
import { sessionsArbitrary } from '../../support/session-arbitraries';

const encodeSessions = sessions => createSessionCodec().encodeSlice(sessions);
const decodeSessions = json => createSessionCodec().decodeSlice(json);
const groupByClassId = sessions =>
  groupByKey(sessions, ({ classId }) => classId);

const SESSIONS = [
  buildSession('2027-03-23', { present: ['Asha'], absent: ['Ben'] }),
  buildSession(YESTERDAY, { absent: ['Asha'] }),
  buildSession(TODAY, { present: ['Asha', 'Ben'] }),
];

test('decoding restores the sessions of each class', () => {
  const property = fc.property(sessionsArbitrary, sessions => {
    const decoded = decodeSessions(encodeSessions(sessions));
    expect(groupByClassId(decoded)).toEqual(groupByClassId(sessions));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the cache never changes the encoded result', () => {
  const versionsArbitrary = sessionsArbitrary.chain(sessions =>
    fc.array(fc.subarray(sessions), { minLength: 2 }),
  );
  const property = fc.property(versionsArbitrary, versions => {
    const codec = createSessionCodec();
    expect(versions.map(codec.encodeSlice)).toEqual(
      versions.map(encodeSessions),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('equal markedIds lists are stored once', () => {
  expect(JSON.parse(encodeSessions(SESSIONS))).toMatchObject([
    {
      rosters: [['Asha', 'Ben'], ['Asha']],
      sessions: [
        { rosterIndex: 0, marks: 'PA' },
        { rosterIndex: 1, marks: 'A' },
        { rosterIndex: 0, marks: 'PP' },
      ],
    },
  ]);
});

test('decoded sessions share equal markedIds arrays', () => {
  const decoded = decodeSessions(encodeSessions(SESSIONS));
  expect(decoded[2].markedIds).toBe(decoded[0].markedIds);
});

test.each([
  { marks: 'P' },
  { marks: 'PAP' },
  { marks: 'PX' },
  { rosterIndex: 2 },
  { rosterIndex: -1 },
  { rosterIndex: 0.5 },
  { date: '2027-02-30' },
  { id: null },
])('decoding rejects a session with %j', corruptFields => {
  const encodedClasses = JSON.parse(encodeSessions(SESSIONS));
  Object.assign(encodedClasses[0].sessions[0], corruptFields);
  expect(() => decodeSessions(JSON.stringify(encodedClasses))).toThrow();
});
