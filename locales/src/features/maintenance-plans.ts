import type { ErrorMessages, MessageTree } from '../message-types';

export const maintenancePlanMessages = {
  title: ['Maintenance plans', '维保计划'],
  plan: ['Maintenance plan', '维保计划'],
  add: ['Add plan', '添加计划'],
  edit: ['Edit plan', '编辑计划'],
  archive: ['Archive plan', '归档计划'],
  archiveText: [
    'It creates no more work orders. The ones that it has created are kept.',
    '归档后不再生成工单，已生成的工单会保留。',
  ],
  kinds: { preventive: ['Preventive', '预防性维护'], statutory: ['Statutory', '法定检验'] },
  daily: ['Every day', '每天'],
  everyDays: ['Every {{days}} days', '每 {{days}} 天'],
  yearly: ['Every year', '每年'],
  everyYears: ['Every {{years}} years', '每 {{years}} 年'],
  list: {
    searchPlaceholder: ['Search task or tag', '搜索任务或位号'],
    due: ['Due soon', '即将到期'],
    emptyText: [
      'A plan creates work orders by itself, for routine maintenance and for statutory inspections.',
      '计划会自动生成工单，用于日常维护和压力容器、安全阀等法定检验。',
    ],
  },
  form: {
    title: ['Task', '任务'],
    kind: ['Type', '类型'],
    kindHints: {
      preventive: [
        'Its work order appears up to 7 days ahead, on a fixed schedule.',
        '按固定周期执行，最多提前 7 天生成工单。',
      ],
      statutory: [
        'Its work order appears 30 days ahead. The interval counts from each inspection.',
        '提前 30 天生成工单，周期从每次检验之日起算。',
      ],
    },
    interval: ['Interval', '周期'],
    dayUnit: ['days', '天'],
    nextDueOn: ['Next due', '下次到期日'],
    instructions: ['Instructions', '作业要求'],
  },
  detail: {
    nextOrderOn: ['Next work order on {{date}}', '下一张工单将于{{date}}生成'],
    nextOrderNow: ['Next work order within a minute', '下一张工单将在一分钟内生成'],
    noOrders: ['This plan has not created a work order yet.', '该计划尚未生成工单。'],
  },
} satisfies MessageTree;

export const maintenancePlanErrors: ErrorMessages = {
  due_date_set_by_plan: ['Change this due date in the maintenance plan.', '请在维保计划中修改该期限。'],
};
