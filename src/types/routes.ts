import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from './entities';

export type RouteParams = {
  Classes: undefined;
  /** Creates a class when `classId` is omitted. */
  ClassForm: { classId?: string };
  ClassDetail: { classId: string };
  ClassCalendar: { classId: string };
  AddStudent: { classId: string };
  EditStudent: { studentId: string };
  StudentDetail: { studentId: string };
  /** Scrolls to `studentId` when it is given. */
  MarkAttendance: { classId: string; date: LocalDate; studentId?: string };
  ImportStudents: { classId: string };
  /** Reports on one student when `studentId` is given. */
  ExportReport: { classId: string; studentId?: string };
  Search: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, RouteName>;

// Types useNavigation() in components that receive no navigation prop.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
