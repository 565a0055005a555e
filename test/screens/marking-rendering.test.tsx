import { screen } from '@testing-library/react-native';
import MarkingFooter from '../../src/screens/marking/MarkingFooter';
import MarkRow from '../../src/screens/marking/MarkRow';
import PresentCounter from '../../src/screens/marking/PresentCounter';
import { buildRegister, buildStudents } from '../support/builders';
import { launchMarking, toggleStudent } from '../support/marking-driver';

function mockRenderCounter(moduleName) {
  const actualModule = jest.requireActual(
    `../../src/screens/marking/${moduleName}`,
  );
  return { __esModule: true, default: jest.fn(actualModule.default) };
}

jest.mock('../../src/screens/marking/MarkRow', () =>
  mockRenderCounter('MarkRow'),
);
jest.mock('../../src/screens/marking/PresentCounter', () =>
  mockRenderCounter('PresentCounter'),
);
jest.mock('../../src/screens/marking/MarkingFooter', () =>
  mockRenderCounter('MarkingFooter'),
);

beforeEach(async () => {
  await launchMarking(buildRegister({ students: buildStudents(500) }));
  jest.clearAllMocks();
});

test('a class of 500 mounts only the rows near the viewport', () => {
  expect(screen.getAllByText(/^Student \d+$/).length).toBeLessThan(100);
});

function listRenderedRows() {
  return MarkRow.mock.calls.map(([props]) => props.student.name);
}

test('the first tap, which enables the discard prompt, renders one row', async () => {
  await toggleStudent('Student 7');
  expect(listRenderedRows()).toEqual(['Student 7']);
});

test('a later tap renders only one row and the counter', async () => {
  await toggleStudent('Student 7');
  jest.clearAllMocks();

  await toggleStudent('Student 8');

  expect(listRenderedRows()).toEqual(['Student 8']);
  expect(PresentCounter).toHaveBeenCalledTimes(1);
  expect(MarkingFooter).not.toHaveBeenCalled();
});
