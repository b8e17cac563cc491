import type { ErrorMessages, MessageTree } from '../message-types';

export const handoverMessages = {
  title: ['Shift handovers', '交接班'],
  handover: ['Shift handover', '交接班记录'],
  add: ['Hand over shift', '交班'],
  submit: ['Hand over', '提交交班'],
  accept: ['Accept handover', '确认接班'],
  toAccept: ['Handovers to accept', '待接班'],
  searchPlaceholder: ['Search areas or notes', '搜索区域或交班说明'],
  emptyText: [
    "A handover collects an area's open items for the next shift. You add a note, and they accept it.",
    '交接班自动汇总本区域的遗留事项。交班人填写说明，接班人确认。',
  ],
  states: { awaiting_acceptance: ['Awaiting acceptance', '待接班'], accepted: ['Accepted', '已接班'] },
  shift: ['Shift', '班次'],
  shiftHours: ['{{start}} to {{end}}', '{{start}}～{{end}}'],
  itemCount_one: ['{{count}} item', '{{count}} 项遗留'],
  itemCount_other: ['{{count}} items', '{{count}} 项遗留'],
  note: ['Note for the next shift', '交班说明'],
  notePlaceholder: ['How the unit is running, and what to watch', '运行状况及需要注意的事项'],
  recipient: ['Hand over to', '接班人'],
  anyRecipient: ['Anyone on the next shift', '下一班任意人员'],
  handedOverAt: ['Handed over {{time}}', '{{time}} 交班'],
  acceptedAt: ['Accepted {{time}}', '{{time}} 接班'],
  waitingFor: ['Waiting for {{name}} to accept', '等待{{name}}接班'],
  waitingForAnyone: ['Waiting for the next shift to accept', '等待下一班接班'],
  alreadyWritten: ['This shift has already been handed over', '本班次已交班'],
  summary: {
    majorHazards: ['Open major hazards', '未闭环重大隐患'],
    unclosedPermits: ['Unclosed permits', '未关闭作业票'],
    abnormalResults: ['Abnormal readings', '巡检异常'],
    missedRounds: ['Missed or unfinished rounds', '漏检或未完成的巡检'],
    equipmentUnderRepair: ['Equipment under repair', '维修中的设备'],
    nothingToReport: ['Nothing to report', '无遗留事项'],
    nothingElse: ['Nothing else to report', '其余各项无遗留'],
    notDone: ['Not done', '未完成'],
    none: ['None', '无'],
    unavailable: ['The summary needs a connection. Tap to try again.', '汇总遗留事项需要联网，点击重试。'],
    newItems: ['New since this was written', '交班后新增'],
  },
  notifications: {
    awaiting_acceptance: ['Shift handover to accept', '有交班待您确认'],
    accepted: ['Handover accepted', '已确认接班'],
  },
} satisfies MessageTree;

export const handoverErrors: ErrorMessages = {
  duplicate_handover: [
    'A handover for this area and shift is already waiting to be accepted.',
    '该区域本班次已有待接班的记录。',
  ],
  recipient_is_author: ['Choose someone other than yourself.', '接班人不能是本人。'],
  shift_unavailable: [
    'This shift can no longer be handed over. Reopen the form.',
    '该班次已无法交班，请退出后重新填写。',
  ],
};
