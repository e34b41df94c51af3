const {expect, test} = require('@playwright/test');

/** Presses a control of the app or of the simulator. A dialog is last in the page, so it wins. */
const pressControl = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).last().click();

const pressButtons = async (page, ...names) => {
  for (const name of names) {
    await pressControl(page, name);
  }
};

const pressDialogButton = (page, name) => pressControl(page.getByRole('dialog'), name);

const fillFields = async (page, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', {name: label, exact: true}).fill(text);
  }
};

const confirmDialog = async (page, text, buttonName) => {
  await fillFields(page, {[`Type ${text} to confirm`]: text});
  await pressDialogButton(page, buttonName);
};

const expectText = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).last()).toBeVisible();

const downloadFile = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await pressControl(page, buttonName);
  return (await download).path();
};

const chooseFile = async (page, buttonName, path) => {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await chooser).setFiles(path);
};

const saveFlangePset = async page => {
  await fillFields(page, {
    Name: 'Flange',
    'Step 1 · Min (Nm)': '33',
    'Step 1 · Target (Nm)': '33,5',
    'Step 1 · Max (Nm)': '33.9',
    'Step 1 · Speed (rpm)': '200',
  });
  await pressControl(page, 'Save');
};

test.beforeEach(({page}) => page.goto('/'));

test.afterEach(async ({page}) => expect(await page.pageErrors()).toEqual([]));

test('programs a Pset and shows its rundown', async ({page}) => {
  await pressButtons(page, /SP400102/, 'Psets', 'Add Pset');
  await saveFlangePset(page);
  await pressButtons(page, 'Actions for Pset 1', 'Make active');
  await expectText(page, 'Pset 1 is now active.');

  await pressButtons(page, 'Back', 'Live Results', 'Pull trigger: OK');

  await expect(page.getByTestId('resultRow')).toContainText(/33\.\d\d\sNm/);
});

test('reorders steps by drag', async ({page}) => {
  await pressButtons(page, /SP400101/, 'Psets', /Bearing preload/);
  await page.getByLabel('Drag step 1').hover();
  const {x, y} = await page.getByLabel('Drag step 3').boundingBox();

  await page.mouse.down();
  await expect(page.getByLabel('Drag step 1')).toHaveAttribute('aria-selected', 'true');
  await page.mouse.move(x + 24, y + 60, {steps: 30});
  await page.mouse.up();

  await expect(page.getByLabel('Step 3 · Target (Nm)')).toHaveValue('30.00');
});

test('creates, shares, imports and loads a Pset', async ({page}) => {
  await pressButtons(page, 'Library', 'New Pset');
  await saveFlangePset(page);
  await pressControl(page, 'Actions for Flange');
  const path = await downloadFile(page, 'Share');
  await pressButtons(page, 'Actions for Flange', 'Delete');
  await expectText(page, 'Delete “Flange”?');
  await pressDialogButton(page, 'Delete');

  await pressButtons(page, 'Back', /SP400102/, 'Psets', 'Actions for Pset 3', 'Load from library');
  await chooseFile(page, 'Import', path);
  await pressButtons(page, /^Flange/, 'Load');

  await expectText(page, 'Pset 3 written and verified.');
});

test('calibrates a tool', async ({page}) => {
  await pressButtons(page, /SP400101/, 'Calibration', 'Start calibration');
  for (let number = 1; number <= 5; number++) {
    await fillFields(page, {
      [`Rundown ${number} · Tool (Nm)`]: '25',
      [`Rundown ${number} · Reference (Nm)`]: '25.5',
    });
  }

  await pressControl(page, 'Apply');
  await confirmDialog(page, 'SP400101', 'Apply');

  await expectText(page, '1.0000 → 1.0200');
});

test('finishes an interrupted upgrade', async ({page}) => {
  const path = await downloadFile(page, 'Get CT-40A-firmware-2.5.0.toolfw');
  await pressButtons(page, /SP400101/, 'Firmware');
  await chooseFile(page, 'Choose file', path);
  await pressControl(page, 'Start upgrade');
  await confirmDialog(page, 'SP400101', 'Install');
  await expectText(page, /About \d+ s left/);

  await pressControl(page, 'Leave range');
  await expectText(page, 'Reconnecting…');
  await pressControl(page, 'Return to range');

  await expectText(page, /The tool now runs Firmware 2.5.0/);
});

test('rolls a backup out to a line', async ({page}) => {
  await pressButtons(page, /SP400101/, 'Backup / Restore', 'Back up this tool');
  await expectText(page, 'Backup saved to the Library.');
  await pressButtons(
    page,
    'Back',
    'Back',
    'Library',
    /^Actions for SP400101/,
    'Roll out to tools',
    'Select all',
    'Compare',
  );

  await pressControl(page, 'Program 3 tools');
  await confirmDialog(page, 'PROGRAM', 'Program');

  await expectText(page, 'Up to date: 4 of 5');
});
