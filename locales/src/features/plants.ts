import type { ErrorMessages, MessageTree } from '../message-types';
import { timeZoneMessages } from './time-zones';

export const plantMessages = {
  name: ['Plant name', '工厂名称'],
  timeZone: ['Time zone', '时区'],
  timeZones: timeZoneMessages,
  onboarding: {
    title: ['Your plant', '您的工厂'],
    text: [
      'Join with the code from your plant admin, or set up a new plant.',
      '使用管理员提供的邀请码加入，或创建新工厂。',
    ],
    mode: ['I want to', '我要'],
    joinMode: ['Join', '加入'],
    createMode: ['Create', '创建'],
    join: ['Join plant', '加入工厂'],
    create: ['Create plant', '创建工厂'],
  },
  settings: {
    title: ['Plant settings', '工厂设置'],
    manager: ['Plant manager', '主要负责人'],
    shifts: ['Shifts', '班次'],
    shiftStart: ['Shift {{index}} starts', '第 {{index}} 班开始时间'],
    addShift: ['Add shift', '添加班次'],
    holidays: ['Holidays', '节假日'],
    addHoliday: ['Add holiday', '添加节假日'],
    removeHoliday: ['Remove {{date}}', '移除 {{date}}'],
  },
  shifts: { day: ['Day shift', '白班'], evening: ['Evening shift', '中班'], night: ['Night shift', '夜班'] },
  invite: {
    title: ['Invite people', '邀请成员'],
    code: ['Invite code', '邀请码'],
    text: [
      'New members scan this or type the code. They join as workers.',
      '新成员扫码或输入邀请码即可加入，默认角色为一线员工。',
    ],
    validUntil: ['Valid until {{time}}', '有效期至 {{time}}'],
    expired: ['Expired', '已过期'],
    renew: ['Make a new code', '生成新邀请码'],
    renewed: ['New code ready. The old one no longer works.', '新邀请码已生成，旧邀请码已失效。'],
    sendByEmail: ['Send by email', '通过邮件发送'],
    send: ['Send invite', '发送邀请'],
    sent: ['Invite sent', '邀请已发送'],
    scan: ['Scan invite code', '扫描邀请二维码'],
    notAnInvite: ['This is not an invite code.', '这不是邀请二维码。'],
    otherServer: [
      'This invite is for another server. Sign out and scan it on the sign-in screen.',
      '该邀请属于其他服务器，请退出登录后在登录页扫描。',
    ],
  },
  invitationMail: {
    subject: ['Join {{plant}} on Plant Safety', '邀请您加入{{plant}}（工厂安全）'],
    body: [
      '{{name}} invites you to {{plant}}. Create an account in the Plant Safety app and enter the invite code {{code}}. It is valid until {{date}}.',
      '{{name}}邀请您加入{{plant}}。请在“工厂安全”应用中注册账号，并输入邀请码 {{code}}，有效期至 {{date}}。',
    ],
    server: ['Server address: {{url}}', '服务器地址：{{url}}'],
  },
  joined: {
    title: ['{{name}} joined the plant', '{{name}}已加入工厂'],
    body: ['Check their roles and areas.', '请确认其角色和负责区域。'],
  },
} satisfies MessageTree;

export const plantErrors: ErrorMessages = {
  already_member: ['You already belong to a plant. Sign in again to open it.', '您已加入工厂，请重新登录。'],
  invalid_invite_code: ['No plant has this code. Check it with your plant admin.', '邀请码无效，请与工厂管理员核对。'],
  invalid_time_zone: ['Choose a time zone from the list.', '请从列表中选择时区。'],
  invite_expired: [
    'This invite code has expired. A plant admin can make a new one.',
    '邀请码已过期，请工厂管理员重新生成。',
  ],
  no_plant: ['Join a plant first.', '请先加入工厂。'],
};
