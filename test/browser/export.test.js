import { buildSampleProject, openSeededProject } from './support/seededApp';
import { setUpBrowser } from './support/setUpBrowser';

const getBrowser = setUpBrowser();

const project = buildSampleProject({
  name: 'Plot 1/2 10:30 #5 100%',
  y: { title: 'Current', unit: 'µA', v2: 1e-8 },
  series: [{ label: '=A1, "raw"', values: [[1.5, 3.2e-9]] }],
});

test('Share downloads the file under its name, byte for byte', async () => {
  const app = await openSeededProject(getBrowser(), project);

  expect(await app.downloadCsv()).toEqual({
    fileName: 'Plot 1-2 10-30 #5 100%.csv',
    bytes: Buffer.from(
      `\ufeffseries,Time (h),Current (µA)\r\n"'=A1, ""raw""",1.5000,3.2000e-9\r\n`,
    ),
  });
});

test("Copy reaches the browser's clipboard", async () => {
  const app = await openSeededProject(getBrowser(), project);
  await app.pressButton('Copy');
  await app.page.getByText('Copied 1 row').waitFor();

  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `series\tTime (h)\tCurrent (µA)\n"'=A1, ""raw"""\t1.5000\t3.2000e-9`,
  );
});
