import type { MessageTree } from '../message-types';

export const scanMessages = {
  title: ['Scan', '扫码'],
  instruction: ['Point the camera at a QR label.', '将相机对准二维码标签。'],
  unknownCode: ["This code isn't one of this plant's.", '该二维码不属于本厂。'],
} satisfies MessageTree;
