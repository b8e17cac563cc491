import { expect } from '@playwright/test';

export async function typeReading(phone, digits) {
  for (const digit of digits) await phone.tapControl(digit);
}

export async function takePhoto(phone, t) {
  await phone.tapControl(t('camera.addPhoto'));
  await phone.tapControl(t('camera.takePhoto'));
  await expect(phone.getControl(t('camera.takePhoto'))).toBeHidden();
}
