/** A local calendar date, `YYYY-MM-DD`. String order is chronological. */
export type LocalDate = string;

/** A local calendar month, `YYYY-MM`. String order is chronological. */
export type LocalMonth = string;

/** An ISO 8601 instant. */
export type Timestamp = string;

/** Both bounds are inclusive. An omitted bound is open. */
export interface DateRange {
  startDate?: LocalDate;
  endDate?: LocalDate;
}

export interface ClassGroup {
  id: string;
  name: string;
  note: string | null;
  archived: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type ClassFields = Pick<ClassGroup, 'name' | 'note'>;

export interface Student {
  id: string;
  classId: string;
  name: string;
  rollNo: string | null;
  createdAt: Timestamp;
  order: number;
  /** The first date on which the student is no longer in the class. */
  withdrawalDate?: LocalDate;
  /** The periods between a withdrawal and a return. */
  enrollmentGaps?: Required<DateRange>[];
}

export type StudentFields = Pick<Student, 'name' | 'rollNo'>;

/** The attendance of one class on one date. */
export interface Session {
  id: string;
  classId: string;
  date: LocalDate;
  /** A subset of `markedIds`. */
  presentIds: string[];
  /** The students whose percentages count this session. */
  markedIds: string[];
  updatedAt: Timestamp;
}

/** Identifies a session or a draft. */
export type SessionKey = Pick<Session, 'classId' | 'date'>;

export type SessionFields = Omit<Session, 'id' | 'updatedAt'>;

/** Unsaved marks, stored in case the system terminates the app. */
export type SessionDraft = Omit<Session, 'id'>;

export type Mark = 'present' | 'absent' | 'notCounted';

export interface AttendanceCounts {
  present: number;
  marked: number;
}

/** Every record that a backup contains. */
export interface Register {
  classes: ClassGroup[];
  students: Student[];
  sessions: Session[];
}

export type AppearanceSetting = 'system' | 'light' | 'dark';

type MarkingLayout = 'list' | 'grid';

export interface Settings {
  appearance: AppearanceSetting;
  markingLayout: MarkingLayout;
  lastBackupAt: Timestamp | null;
}
