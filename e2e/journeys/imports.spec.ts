import { buildCsv, encodeGb18030 } from '@plant-safety/server/test/features/imports/import-fixtures';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

async function pickFile(phone, controlName, name, buffer) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapControl(controlName)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer });
}

test('a ledger is corrected, decoded, previewed and imported', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/imports');
  await phone.captureScreen('import');

  const invalidLines = ['Tag,Name,Area,Status', 'P-901,Feed pump,Jetty,Broken', 'P-901,Spare pump,Jetty', 'V-9,Tank'];
  await pickFile(phone, t('imports.chooseFile'), 'Equipment ledger 2027.csv', buildCsv(invalidLines));
  await expect(phone.getText(t('imports.errorCount', { count: 3 }))).toBeVisible();
  await phone.captureScreen('import-errors');

  const ledger = encodeGb18030(
    '序号,设备位号,设备名称,所在区域\n1,P-901,进料泵,码头\n2,V-9,苯储罐,码头\n3,R-101,反应釜,码头',
  );
  await pickFile(phone, t('imports.chooseOtherFile'), '2027年设备台账.csv', ledger);
  await expect(phone.getText(t('imports.checkFailed'))).toBeVisible();
  await phone.captureScreen('import-encoding');

  await phone.tapControl(t('imports.readAsChinese'));
  await expect(phone.getText('进料泵')).toBeVisible();
  await phone.captureScreen('import-preview');

  const pausedRequest = new Promise((resolve) => void phone.page.route('**/imports/equipment*', resolve));
  await phone.tapControl(t('imports.submit', { count: 3 }));
  await phone.captureScreen('import-progress');
  await (await pausedRequest).continue();
  await expect(phone.getText(t('imports.finished'))).toBeVisible();
  await phone.captureScreen('import-result');

  await phone.tapControl(t('imports.kinds.equipment.open'));
  await phone.enterText(t('equipment.searchPlaceholder'), 'p901');
  await expect(phone.getText('进料泵')).toBeVisible();
});
