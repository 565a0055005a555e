function isInGap({ gaps }, date) {
  return gaps.some(([start, end]) => start <= date && date < end);
}

/**
 * The attendance rules of one class, written without any code from src/.
 * Each student holds their own marks: 'present' or 'absent' by date.
 */
export class ReferenceModel {
  students = [];

  constructor(today) {
    this.today = today;
  }

  listMarkedDates() {
    const dates = this.students.flatMap(({ marks }) => [...marks.keys()]);
    return [...new Set(dates)].sort();
  }

  /** The students that the marking screen lists for `date`. */
  listStudents(date) {
    return this.students.filter(
      ({ marks, withdrawalDate }) =>
        marks.has(date) || !withdrawalDate || date < withdrawalDate,
    );
  }

  listCounts() {
    return this.students.map(({ id, marks }) => ({
      id,
      present: [...marks.values()].filter(mark => mark === 'present').length,
      marked: marks.size,
    }));
  }

  addStudent(id) {
    this.students.push({
      id,
      joinDate: this.today,
      isAddedSinceTodaysSave: true,
      gaps: [],
      marks: new Map(),
    });
  }

  deleteStudent(student) {
    this.students = this.students.filter(other => other !== student);
  }

  setHasLeft(student, hasLeft) {
    if (!hasLeft && student.withdrawalDate) {
      student.gaps.push([student.withdrawalDate, this.today]);
    }
    student.withdrawalDate = hasLeft
      ? (student.withdrawalDate ?? this.today)
      : undefined;
  }

  getInitialMark(student, date, markedDates) {
    if (markedDates.includes(date)) {
      const isCounted = date === this.today && student.isAddedSinceTodaysSave;
      return student.marks.get(date) ?? (isCounted ? 'absent' : 'notCounted');
    }
    const isLateJoiner =
      student.joinDate > date && student.marks.size < markedDates.length;
    return isLateJoiner || isInGap(student, date) ? 'notCounted' : 'absent';
  }

  /** Applies `gestures[index]` to each listed student, then All present if chosen. */
  markDate(date, { gestures, pressesAllPresent }) {
    const markedDates = this.listMarkedDates();
    this.listStudents(date).forEach((student, index) => {
      let mark = this.getInitialMark(student, date, markedDates);
      const isEnrolled = student.joinDate <= date && !isInGap(student, date);
      const uncheckedMark =
        mark === 'notCounted' && !isEnrolled ? mark : 'absent';
      for (const gesture of gestures[index] ?? []) {
        if (gesture === 'tap') {
          mark = mark === 'present' ? uncheckedMark : 'present';
        } else {
          mark = mark === 'notCounted' ? 'absent' : 'notCounted';
        }
      }
      const isSkipped =
        mark === 'notCounted' &&
        (markedDates.includes(date) || isInGap(student, date));
      if (pressesAllPresent && !isSkipped) {
        mark = 'present';
      }

      if (mark === 'notCounted') {
        student.marks.delete(date);
      } else {
        student.marks.set(date, mark);
      }
    });

    if (date === this.today) {
      for (const student of this.students) {
        student.isAddedSinceTodaysSave = false;
      }
    }
  }
}
