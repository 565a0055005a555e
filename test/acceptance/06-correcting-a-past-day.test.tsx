import { screen } from '@testing-library/react-native';
import { launchApp, openClass, pressButton } from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  YESTERDAY,
} from '../support/builders';
import { toggleStudent } from '../support/marking-driver';

test('correcting yesterday from the calendar updates the percentage and adds no session', async () => {
  await launchApp(
    buildRegister({
      students: [buildStudent('Asha'), buildStudent('Ben')],
      sessions: [
        buildSession(YESTERDAY, { present: ['Asha'], absent: ['Ben'] }),
      ],
    }),
  );
  await openClass();

  await pressButton('Calendar');
  await pressButton(/^Wednesday 24 March/);
  await toggleStudent('Ben');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByLabelText('Days marked: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ben, 1/1, 100%')).toBeOnTheScreen();
});
