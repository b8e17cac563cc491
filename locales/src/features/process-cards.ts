import type { ErrorMessages, MessageTree } from '../message-types';

export const processCardMessages = {
  title: ['Process cards', '工艺卡片'],
  card: ['Process card', '工艺卡片'],
  add: ['New process card', '新建工艺卡片'],
  revise: ['Revise card', '修订卡片'],
  saveRevision: ['Issue revision', '发布修订'],
  archive: ['Archive card', '归档卡片'],
  inForce: ['In force', '现行有效'],
  searchPlaceholder: ['Search unit, parameter or tag', '搜索装置、参数或位号'],
  emptyText: [
    "A process card sets a unit's normal ranges, and what to do outside them. Rounds take their limits from it.",
    '工艺卡片规定装置的正常范围及偏离时的处置措施，巡检限值以此为准。',
  ],
  name: ['Process unit', '装置或单元'],
  parameters: ['Parameters', '工艺参数'],
  parameterCount_one: ['{{count}} parameter', '{{count}} 项参数'],
  parameterCount_other: ['{{count}} parameters', '{{count}} 项参数'],
  outOfRangeCount: ['{{total}} out of range', '{{total}} 项超限'],
  linkedRoutes: ['Checked on', '相关巡检路线'],
  archiveText: [
    "Its checkpoints keep their current limits, but no longer show the operator's response.",
    '相关检查点保留现有限值，但不再显示处置措施。',
  ],
  parameter: {
    title: ['Process parameter', '工艺参数'],
    add: ['Add parameter', '添加参数'],
    edit: ['Edit parameter', '编辑参数'],
    remove: ['Remove parameter', '移除参数'],
    name: ['Parameter', '参数名称'],
    consequence: ['Consequence of deviation', '偏离后果'],
    response: ["Operator's response", '处置措施'],
    responsePlaceholder: ['Shown on a round when a reading is out of range', '巡检读数超限时显示'],
    responseNow: ['What to do now', '立即处置'],
    range: ['Normal range', '正常范围'],
    ownLimits: ['None, enter limits below', '不关联，手动填写限值'],
    limitSource: ['Follows each revision of the process card.', '随工艺卡片修订自动更新。'],
    noReading: ['No recent reading', '近期无读数'],
    notOnRoute: ['Not on a route', '未纳入巡检'],
  },
  revisions: {
    title: ['Revisions', '修订记录'],
    number: ['Revision {{version}}', '第 {{version}} 版'],
    reason: ['Reason for the revision', '修订原因'],
    first: ['First issue', '首次发布'],
    kinds: { added: ['Added', '新增'], changed: ['Changed', '修改'], removed: ['Removed', '移除'] },
    noValue: ['None', '无'],
    changes: ['Changes in revision {{version}}', '第 {{version}} 版变更内容'],
    updateEffect: [
      'The change applies from the next reading. Past results stay as they are.',
      '变更自下一次读数起生效，历史结果保持不变。',
    ],
    removalEffect: [
      "A removed parameter's checkpoints keep their current limits, but no longer show the operator's response.",
      '参数移除后，相关检查点保留现有限值，但不再显示处置措施。',
    ],
    issued: ['Revision {{version}} issued', '第 {{version}} 版已发布'],
    previousValue: ['Was: {{value}}', '原为：{{value}}'],
  },
} satisfies MessageTree;

export const processCardErrors: ErrorMessages = {
  limit_required: ['Enter a minimum, a maximum or both.', '请至少填写下限或上限。'],
  unknown_parameter: [
    "A checkpoint's process parameter has been removed. Open that checkpoint and confirm its limits.",
    '某个检查点关联的工艺参数已被移除，请打开该检查点确认限值。',
  ],
};
