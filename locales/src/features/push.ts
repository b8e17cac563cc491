import type { ErrorMessages, MessageTree } from '../message-types';

export const pushMessages = {
  turnOn: ['Turn on alerts', '开启通知'],
  otherAccount: ['That alert was for another account.', '该通知属于其他账号。'],
  permitEnding: ['Permit ends in {{minutes}} min', '作业票将在 {{minutes}} 分钟后到期'],
  channels: {
    urgent: ['Stop work and major hazards', '停止作业与重大隐患'],
    tasks: ['Tasks and approvals', '任务与审批'],
  },
  prompt: {
    undetermined: ["Don't miss a stop-work alert", '及时接收停止作业通知'],
    denied: ['Alerts are blocked', '通知权限已关闭'],
    dismiss: ['Not now', '暂不开启'],
  },
  status: {
    on: ['Alerts are on', '通知已开启'],
    off: ['Alerts are off', '通知未开启'],
    connecting: ['Connecting alerts', '正在连接推送'],
    localOnly: ['Alerts only while the app is open', '仅在应用打开时通知'],
  },
  explanations: {
    undetermined: [
      'Hear at once when work must stop, a permit needs you or a major hazard is found.',
      '需要停止作业、审批作业票或发现重大隐患时，第一时间提醒您。',
    ],
    denied: [
      "This phone won't ring when work must stop. Allow notifications in Settings.",
      '需要停止作业时本机不会提醒。请在系统设置中允许通知。',
    ],
    connecting: [
      'Keep the app open until this phone is connected, so that you miss none.',
      '连接成功前请保持应用打开，以免错过通知。',
    ],
    no_token: [
      "This phone can't reach its push service. Permit end reminders still ring.",
      '本机无法连接推送服务。作业票到期提醒不受影响。',
    ],
    no_provider: [
      "Your plant's server isn't set up for push. Permit end reminders still ring.",
      '本厂服务器尚未开通推送。作业票到期提醒不受影响。',
    ],
    registered: ['With internet, they arrive even when the app is closed.', '连接互联网时，即使关闭应用也能收到。'],
  },
  test: {
    action: ['Send a test alert', '发送测试通知'],
    title: ['Test alert', '测试通知'],
    body: ['Alerts reach this phone.', '本机可以正常接收通知。'],
    localBody: ['Alerts appear like this while the app is open.', '应用打开时，通知会这样显示。'],
    results: {
      sent: ['Sent. It should arrive in a few seconds.', '已发送，几秒内即可收到。'],
      invalid_token: ["This phone's registration had lapsed. Try again.", '本机的推送注册已失效，请重试。'],
      transient_failure: [
        "The server can't reach the push service. Try again later.",
        '服务器无法连接推送服务，请稍后重试。',
      ],
      permanent_failure: [
        'The push service refused it. Tell your plant admin.',
        '推送服务拒绝了请求，请联系工厂管理员。',
      ],
    },
  },
} satisfies MessageTree;

export const pushErrors: ErrorMessages = {
  push_provider_off: [
    "Your plant's server isn't set up to send alerts to this phone.",
    '本厂服务器尚未开通此类手机的推送。',
  ],
  push_token_not_registered: ["This phone isn't registered for alerts yet. Try again.", '本机尚未注册推送，请重试。'],
};
