import {
  launchApp,
  openClass,
  pressButton,
  pressControl,
} from '../support/app-driver';
import { buildRegister, buildSession, buildStudent } from '../support/builders';
import { readSharedReport } from '../support/report-utils';

test('exporting March to April shares a PDF with two month grids', async () => {
  jest.setSystemTime(new Date('2027-04-20T10:00'));
  const adapters = await launchApp(
    buildRegister({
      students: [buildStudent('Ben'), buildStudent('Asha')],
      sessions: [
        buildSession('2027-04-01', { present: ['Ben'], absent: ['Asha'] }),
        buildSession('2027-03-30', { present: ['Asha'], absent: ['Ben'] }),
        buildSession('2027-03-31', { present: ['Asha', 'Ben'] }),
      ],
    }),
  );
  await openClass();
  await pressButton('Export PDF');
  await pressButton('From, April 2027');
  await pressControl('radio', /^March 2027/);
  await pressButton('Share PDF');

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'Physics 11B Mar 2027 - Apr 2027.pdf',
      mimeType: 'application/pdf',
    }),
  );
  expect(readSharedReport(adapters)).toMatchObject([
    {
      period: 'March 2027',
      rows: [
        ['Asha', 'P', 'P', '2/2', '100%', '100%'],
        ['Ben', 'A', 'P', '1/2', '50%', '50%'],
      ],
    },
    {
      period: 'April 2027',
      rows: [
        ['Asha', 'A', '0/1', '0%', '66.7%'],
        ['Ben', 'P', '1/1', '100%', '66.7%'],
      ],
    },
  ]);
});
