import type { ErrorMessages, MessageTree } from '../message-types';

export const outboxMessages = {
  title: ['Waiting items', '待发送'],
  status: { pending: ['Waiting to send', '待发送'], rejected: ['Not accepted', '提交失败'] },
  banner: {
    offline: ['Offline', '离线'],
    waiting_one: ['Offline – {{count}} item waiting', '离线 – {{count}} 项待发送'],
    waiting_other: ['Offline – {{count}} items waiting', '离线 – {{count}} 项待发送'],
    rejected_one: ['{{count}} item was not accepted', '{{count}} 项提交失败'],
    rejected_other: ['{{count}} items were not accepted', '{{count}} 项提交失败'],
  },
  savedOffline: ['Saved. It is sent when you have signal.', '已保存，有信号时自动发送。'],
  photo: ['Photo', '照片'],
  content: {
    ok: ['OK', '正常'],
    abnormal: ['Abnormal', '异常'],
    entered: ['Entered', '进入'],
    left: ['Left', '离开'],
  },
  sendNow: ['Send now', '立即发送'],
  emptyTitle: ['Everything is sent', '已全部发送'],
  emptyText: [
    'What you save without signal waits here and is sent by itself.',
    '无信号时保存的内容会在这里等待，并自动发送。',
  ],
  discardTitle: ['Discard this item?', '放弃此项？'],
  discardText: ['It is deleted from this phone and never reaches the server.', '此项将从本机删除，不会发送到服务器。'],
  firstDownload: {
    title: ['Getting your plant ready', '正在准备工厂数据'],
    text: ['This happens once. Afterwards the app works without signal.', '仅首次需要下载，之后无信号也可使用。'],
    downloading: ['Step 1 of 2: downloading', '第 1 步，共 2 步：正在下载'],
    storing: ['Step 2 of 2: saving on this phone', '第 2 步，共 2 步：正在保存到本机'],
    failedTitle: ["Couldn't load your plant", '工厂数据加载失败'],
    failedText: ["Check your connection and the phone's free space.", '请检查网络连接和手机存储空间。'],
  },
} satisfies MessageTree;

export const outboxErrors: ErrorMessages = {
  photo_lost: [
    'This photo is no longer on the phone. The rest was sent without it.',
    '照片已不在手机上，其余内容已发送。',
  ],
  unsent_changes: [
    'This record has an item that is not sent yet. See Waiting items under Me.',
    '该记录还有未发送的内容，请在“我的 – 待发送”中处理。',
  ],
};
