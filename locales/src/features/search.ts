import type { MessageTree } from '../message-types';

export const searchMessages = {
  placeholder: ['Tag, number or text', '位号、编号或关键词'],
  promptTitle: ['Search the whole plant', '全厂搜索'],
  promptText: [
    'Find equipment, hazards, permits, work orders and risk points. Dashes and capitals are optional: p101a finds P-101A.',
    '可搜索设备、隐患、作业票、工单和风险点。无需输入横线或大写，如 p101a 即可找到 P-101A。',
  ],
} satisfies MessageTree;
