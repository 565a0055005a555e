import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** `dayName` starts the accessibility label, as in "Tuesday 23 March". */
export function getDayCell(dayName) {
  return screen.getByLabelText(new RegExp(`^${dayName},`));
}

function findDayStyle(dayName, property) {
  return getDayCell(dayName)
    .findAllByType('View')
    .map(view => StyleSheet.flatten(view.props.style)?.[property])
    .find(Boolean);
}

/** The colour of the day's dot or tile, or undefined when it has none. */
export function getDayColor(dayName) {
  return findDayStyle(dayName, 'backgroundColor');
}

export function isDayOutlined(dayName) {
  return findDayStyle(dayName, 'borderWidth') !== undefined;
}
