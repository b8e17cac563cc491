import type { MessageTree } from '../message-types';

export const scanMessages = {
  title: ['Scan', '扫码'],
  instruction: [
    'Point the camera at the QR code of equipment, a checkpoint or a permit.',
    '将相机对准设备、检查点或作业票上的二维码。',
  ],
  unknownCode: ["This code isn't one of this plant's.", '该二维码不属于本厂。'],
  loadingPermit: ['Looking up this permit…', '正在查找该作业票…'],
  permitUnavailable: [
    "This permit isn't on your phone and couldn't be loaded. Scan it again when you have signal.",
    '该作业票未保存在手机上，且暂时无法加载，请在有信号时重新扫码。',
  ],
  searchInstead: ["Can't scan? Search instead", '无法扫码？改用搜索'],
  dueCheckpoint: ['Due here: {{routeName}}', '此处待巡检：{{routeName}}'],
  openCheckpoint: ['Check it now', '立即检查'],
} satisfies MessageTree;
