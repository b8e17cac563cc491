import type { ErrorMessages, MessageTree } from '../message-types';

export const riskPointMessages = {
  title: ['Risk register', '风险清单'],
  riskPoint: ['Risk point', '风险点'],
  likelihood: ['Likelihood', '可能性'],
  severity: ['Severity', '严重性'],
  owner: ['Owner', '责任人'],
  measures: ['Control measures', '管控措施'],
  levels: {
    critical: ['Critical', '重大风险'],
    high: ['High', '较大风险'],
    medium: ['Medium', '一般风险'],
    low: ['Low', '低风险'],
  },
  controlledRisk: ['Controls risk: {{name}} ({{level}})', '管控风险：{{name}}（{{level}}）'],
  pickerEmptyText: [
    'The plant has no risk points. A safety officer or admin can add them in the risk register.',
    '工厂还没有风险点，安全员或管理员可在风险清单中添加。',
  ],
} satisfies MessageTree;

export const riskPointErrors: ErrorMessages = {
  measure_required: [
    'A high or critical risk needs at least one control measure.',
    '较大和重大风险至少需要一项管控措施。',
  ],
};
