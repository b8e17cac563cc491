import type { ErrorMessages, MessageTree } from '../message-types';

export const pushMessages = {
  test: {
    title: ['Test alert', '测试通知'],
    body: ['Alerts reach this phone.', '本机可以正常接收通知。'],
  },
} satisfies MessageTree;

export const pushErrors: ErrorMessages = {
  push_provider_off: [
    "Your plant's server isn't set up to send alerts to this phone.",
    '本厂服务器尚未开通此类手机的推送。',
  ],
  push_token_not_registered: ["This phone isn't registered for alerts yet. Try again.", '本机尚未注册推送，请重试。'],
};
