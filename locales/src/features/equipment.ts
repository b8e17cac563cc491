import type { ErrorMessages, MessageTree } from '../message-types';

export const equipmentMessages = {
  title: ['Equipment', '设备'],
  add: ['Add equipment', '添加设备'],
  edit: ['Edit equipment', '编辑设备'],
  archive: ['Archive equipment', '归档设备'],
  archiveText: [
    'It leaves the lists and can no longer be chosen. Its history is kept.',
    '归档后不再显示在列表中，也不可再选择，历史记录会保留。',
  ],
  tag: ['Tag', '位号'],
  status: ['Status', '状态'],
  statuses: {
    running: ['Running', '运行中'],
    stopped: ['Stopped', '已停机'],
    under_repair: ['Under repair', '维修中'],
  },
  searchPlaceholder: ['Search tag or name', '搜索位号或名称'],
  emptyText: [
    'Add your equipment so that rounds, hazards and repairs can link to it.',
    '添加设备后，巡检、隐患和维修即可与之关联。',
  ],
  pickerEmptyText: [
    'The plant has no equipment. A supervisor, safety officer or admin can add it.',
    '工厂还没有设备，车间主管、安全员或管理员可以添加。',
  ],
  showCode: ['Show QR code', '显示二维码'],
  nextInspection: ['next inspection {{date}}', '下次检验 {{date}}'],
  overview: ['Overview', '概览'],
  inspections: ['Inspections', '巡检记录'],
  openRecords: ['Open on this equipment', '该设备未完成事项'],
  noOpenRecords: ['Nothing is open on this equipment.', '该设备没有未完成事项。'],
} satisfies MessageTree;

export const equipmentErrors: ErrorMessages = {
  duplicate_tag: ['Other equipment already has this tag.', '该位号已被其他设备使用。'],
};
