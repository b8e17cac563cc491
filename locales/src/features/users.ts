import type { ErrorMessages, MessageTree } from '../message-types';

export const userMessages = {
  title: ['Users', '成员'],
  searchPlaceholder: ['Search name or email', '搜索姓名或邮箱'],
  emptyText: ['People appear here once they join with the invite code.', '成员使用邀请码加入后会显示在这里。'],
  pickerEmptyText: [
    'Nobody can be chosen here yet. A plant admin can invite people and give them roles.',
    '暂无可选人员。工厂管理员可以邀请成员并分配角色。',
  ],
  openUsers: ['Go to Users', '前往成员管理'],
  alternativeSeparator: [' or ', '或'],
  active: ['Active', '在职'],
  deactivated: ['Deactivated', '已停用'],
  rolesLabel: ['Roles', '角色'],
  areasLabel: ['Alerts for areas', '负责区域'],
  roles: {
    worker: ['Worker', '一线员工'],
    supervisor: ['Supervisor', '车间主管'],
    ehs: ['Safety officer', '安全员'],
    technician: ['Technician', '维修工'],
    admin: ['Admin', '管理员'],
  },
  roleDescriptions: {
    worker: ['Runs rounds and reports hazards', '执行巡检、上报隐患'],
    supervisor: ['Approves permits, assigns and verifies work', '审批作业票，指派和验收工作'],
    ehs: ['Keeps risks, routes and training', '管理风险、巡检路线和培训'],
    technician: ['Takes and completes work orders', '领取并完成维修工单'],
    admin: ['Manages the plant, areas and users', '管理工厂、区域和成员'],
  },
  resetCode: {
    action: ['Give a reset code', '生成重置验证码'],
    text: [
      'Give this code to {{name}}. They enter it under "Forgot password?" before {{time}}.',
      '请将验证码告知{{name}}，在 {{time}} 前于“忘记密码？”中输入。',
    ],
  },
  deactivate: {
    action: ['Deactivate', '停用'],
    title: ['Deactivate {{name}}?', '停用{{name}}？'],
    text: [
      'They are signed out everywhere and the invite code is replaced. Their name stays in past records. Without a successor, their open work goes back to be assigned.',
      '该成员将在所有设备上退出登录，邀请码将被更换，历史记录中保留其姓名。未指定接替人时，其未完成的工作将退回待指派。',
    ],
    successor: ['Hand open work to', '工作接替人'],
  },
} satisfies MessageTree;

export const userErrors: ErrorMessages = {
  inactive_user: ['This person is no longer a member of the plant.', '该人员已不是本厂成员。'],
  last_admin: ['The plant needs at least one admin.', '工厂至少需要一名管理员。'],
};
