import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { selectClassSessions } from '../redux';
import {
  getInitialMonth,
  type CalendarContext,
} from '../services/sessions/calendar-service';
import type {
  ClassGroup,
  LocalDate,
  LocalMonth,
  Student,
} from '../types/entities';
import { useCurrentDate } from './useCurrentDate';
import { useStoreSelector } from './useStore';

export interface Calendar {
  context: CalendarContext;
  month: LocalMonth;
  setMonth(month: LocalMonth): void;
  openDay(date: LocalDate): void;
}

/** The calendar of a class, or of `student` when it is given. */
export function useCalendar(
  { id: classId, archived }: ClassGroup,
  student?: Student,
): Calendar {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const sessions = useStoreSelector(state =>
    selectClassSessions(state, classId),
  );
  const context = { sessions, isArchived: archived, today, student };
  const [month, setMonth] = useState(() => getInitialMonth(context));

  function openDay(date: LocalDate): void {
    navigation.navigate('MarkAttendance', {
      classId,
      date,
      studentId: student?.id,
    });
  }

  return { context, month, setMonth, openDay };
}
