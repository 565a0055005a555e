import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type JSX, type PropsWithChildren } from 'react';
import { TouchBlocker } from '../components';
import { usePalette } from '../hooks/usePalette';
import {
  AboutScreen,
  AddStudentScreen,
  ClassCalendarScreen,
  ClassDetailScreen,
  ClassesScreen,
  ClassFormScreen,
  EditStudentScreen,
  ExportReportScreen,
  ImportStudentsScreen,
  LicensesScreen,
  MarkAttendanceScreen,
  SearchScreen,
  SettingsScreen,
  StudentDetailScreen,
} from '../screens';
import { darkPalette } from '../themes';
import type { RouteParams } from '../types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

interface StackLayoutProps extends PropsWithChildren {
  state: NavigationState;
}

// The key remounts the blocker whenever another screen becomes the top one.
function renderStackLayout({ state, children }: StackLayoutProps): JSX.Element {
  return (
    <>
      {children}
      <TouchBlocker key={state.routes[state.index].key} />
    </>
  );
}

export default function RootNavigator(): JSX.Element {
  const palette = usePalette();
  const theme = useMemo(() => {
    const baseTheme = palette === darkPalette ? DarkTheme : DefaultTheme;
    const colors = { ...baseTheme.colors, background: palette.background };
    return { ...baseTheme, colors };
  }, [palette]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        layout={renderStackLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Classes" component={ClassesScreen} />
        <Stack.Screen name="ClassForm" component={ClassFormScreen} />
        <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
        <Stack.Screen name="ClassCalendar" component={ClassCalendarScreen} />
        <Stack.Screen name="AddStudent" component={AddStudentScreen} />
        <Stack.Screen name="EditStudent" component={EditStudentScreen} />
        <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
        <Stack.Screen name="MarkAttendance" component={MarkAttendanceScreen} />
        <Stack.Screen name="ImportStudents" component={ImportStudentsScreen} />
        <Stack.Screen name="ExportReport" component={ExportReportScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
