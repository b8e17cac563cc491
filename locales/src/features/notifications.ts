import type { MessageTree } from '../message-types';

export const notificationMessages = {
  title: ['Notifications', '消息'],
  new: ['New', '新'],
  unread: ['Unread', '未读'],
  unreadCount: ['{{total}} unread', '{{total}} 条未读'],
  markRead: ['Mark as read', '标为已读'],
  markAllRead: ['Mark all as read', '全部标为已读'],
  searchPlaceholder: ['Search notifications', '搜索消息'],
  emptyText: ["You'll be told here when something needs you.", '有事项需要您处理时，会在这里通知您。'],
} satisfies MessageTree;
