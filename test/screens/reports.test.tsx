import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  flushUpdates,
  launchApp,
  openClass,
  openStudent,
  pressButton,
  pressControl,
  restartApp,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
} from '../support/builders';
import { readSharedReport } from '../support/report-utils';

const RENDER_DURATION_MS = 5000;

const register = buildRegister({
  students: [buildStudent('Asha'), buildStudent('Ben')],
  sessions: [
    buildSession('2026-11-02', { present: ['Asha'] }),
    buildSession('2027-03-01', { present: ['Ben'], absent: ['Asha'] }),
    buildSession('2027-03-02', { present: ['Asha', 'Ben'] }),
  ],
});

async function launchExportScreen(sessions = register.sessions) {
  const adapters = await launchApp({ ...register, sessions });
  await openClass();
  await pressButton('Export PDF');
  return adapters;
}

function expectRange(startLabel, endLabel) {
  expect(screen.getByLabelText(`From, ${startLabel}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`To, ${endLabel}`)).toBeOnTheScreen();
}

function delayNextRender({ pdfRenderer }) {
  pdfRenderer.renderPdf.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, RENDER_DURATION_MS)),
  );
}

describe('range', () => {
  test('the default is the current month', async () => {
    await launchExportScreen();
    expectRange('March 2027', 'March 2027');
    expect(screen.getByRole('listitem')).toHaveTextContent(
      /March 2027.*2 days marked.*75%/,
    );
  });

  test('All months lists only the months with attendance', async () => {
    await launchExportScreen();
    await pressControl('radio', 'All months');
    expectRange('November 2026', 'March 2027');
    expect(screen.getAllByRole('listitem')).toHaveLength(2);
  });

  test('a future month cannot be picked', async () => {
    await launchExportScreen();
    await pressButton(/^To,/);
    expect(screen.getByRole('radio', { name: /^April 2027/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  });

  test('an empty range suggests no future month', async () => {
    const futureSession = buildSession('2027-04-01', { present: ['Asha'] });
    await launchExportScreen([...register.sessions, futureSession]);
    await pressControl('radio', 'Last month');
    expect(
      screen.getByText(/latest marks are in March 2027/),
    ).toBeOnTheScreen();
  });

  test('From follows a To month in an earlier year', async () => {
    await launchExportScreen();
    await pressButton(/^To,/);
    await pressButton('Previous year');
    await pressControl('radio', 'November 2026, 1 day marked');
    expectRange('November 2026', 'November 2026');
  });

  test('an empty range shows a message and makes no file', async () => {
    const adapters = await launchExportScreen();
    await pressControl('radio', 'Last month');
    await pressButton('Share PDF');
    expect(screen.getByText('No attendance in this range')).toBeOnTheScreen();
    expect(adapters.pdfRenderer.renderPdf).not.toHaveBeenCalled();
  });
});

describe('sharing', () => {
  test('the button is busy during the export and enabled afterwards', async () => {
    delayNextRender(await launchExportScreen());
    await pressButton('Share PDF');
    expect(screen.getByRole('button', { name: 'Preparing PDF…' })).toBeBusy();
    await advanceTime(RENDER_DURATION_MS);
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
    expect(screen.queryByText(/Couldn't/)).toBeNull();
  });

  test('a second tap is ignored', async () => {
    const adapters = await launchExportScreen();
    const button = screen.getByRole('button', { name: 'Share PDF' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();
    expect(adapters.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  test('a renderer failure shows a message and can be retried', async () => {
    const { pdfRenderer, shareSheet } = await launchExportScreen();
    pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('timeout'));
    await pressButton('Share PDF');
    expect(screen.getByText(/^Couldn't create the PDF/)).toBeOnTheScreen();
    await pressButton('Share PDF');
    expect(screen.queryByText(/Couldn't/)).toBeNull();
    expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  test('a share sheet failure shows a message', async () => {
    const { shareSheet } = await launchExportScreen();
    shareSheet.shareFile.mockRejectedValueOnce(new Error('no activity'));
    await pressButton('Share PDF');
    expect(screen.getByText(/^Couldn't share the PDF/)).toBeOnTheScreen();
  });

  test('leaving during the render opens no share sheet', async () => {
    const adapters = await launchExportScreen();
    delayNextRender(adapters);
    await pressButton('Share PDF');
    await pressButton('Back');
    await advanceTime(RENDER_DURATION_MS);
    expect(adapters.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  test('an export stays in the cache until the next launch', async () => {
    const adapters = await launchExportScreen();
    await pressButton('Share PDF');
    expect(adapters.fileSystem.files.size).toBe(1);
    await restartApp(adapters);
    expect(adapters.fileSystem.files.size).toBe(0);
  });

  test('an archived class exports', async () => {
    const classes = [buildClass({ archived: true })];
    const adapters = await launchApp({ ...register, classes });
    await pressControl('radio', 'Archived');
    await openClass();
    await pressButton('Export PDF');
    await pressButton('Share PDF');
    expect(readSharedReport(adapters)).toMatchObject([
      { period: 'March 2027' },
    ]);
  });
});

test("a student's report has the figures of Class Detail and Student Detail", async () => {
  const adapters = await launchApp(register);
  await openClass();
  expect(screen.getByRole('button', { name: /^Asha,/ })).toHaveTextContent(
    /66\.7%/,
  );
  await openStudent('Asha');
  expect(screen.getByText('March: 1/2 days · 50%')).toBeOnTheScreen();
  await pressButton('Export PDF');
  await pressButton('Share PDF');
  const [{ title, rows }] = readSharedReport(adapters);
  expect(title).toBe('Asha');
  expect(rows.map(row => row.slice(-3))).toEqual([['1/2', '50%', '66.7%']]);
});
