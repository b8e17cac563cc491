import type { ErrorMessages, MessageTree } from '../message-types';

export const workOrderMessages = {
  title: ['Work orders', '维修工单'],
  workOrder: ['Work order', '维修工单'],
  create: ['Create work order', '创建工单'],
  priority: ['Priority', '优先级'],
  priorities: { low: ['Low', '低'], normal: ['Normal', '普通'], urgent: ['Urgent', '紧急'] },
  states: {
    open: ['Unassigned', '待派工'],
    assigned: ['Assigned', '已派工'],
    in_progress: ['In progress', '维修中'],
    done: ['Awaiting verification', '待验收'],
    verified: ['Verified', '已验收'],
    cancelled: ['Cancelled', '已取消'],
  },
  notifications: {
    unassigned: ['Work order to assign', '工单待派工'],
    urgent: ['Urgent work order needs a technician', '紧急工单待接单'],
    assigned: ['Work order assigned to you', '您有新的维修工单'],
    reassigned: ['Your work order went to someone else', '您的工单已改派他人'],
    completed: ['Repair ready to verify', '维修完工待验收'],
    verified: ['Work order verified', '工单已验收'],
    verificationFailed: ['Your repair was sent back', '维修被退回返工'],
    cancelled: ['Work order cancelled', '工单已取消'],
    overdue: ['Work order is overdue', '工单已逾期'],
  },
} satisfies MessageTree;

export const workOrderErrors: ErrorMessages = {
  due_date_set_by_plan: ['Change this due date in the maintenance plan.', '请在维保计划中修改该期限。'],
  equipment_archived: ['This equipment has been archived. Choose other equipment.', '该设备已归档，请选择其他设备。'],
  equipment_has_open_orders: [
    'This equipment has open work orders. Verify or cancel them first.',
    '该设备还有未完成的工单，请先验收或取消。',
  ],
  equipment_under_repair: [
    'It stays under repair until its work orders are verified or cancelled.',
    '工单验收或取消之前，设备保持“维修中”。',
  ],
  labour_or_parts_required: ['Enter hours or add a part.', '请填写工时或添加备件。'],
  no_hazard_verifier: [
    'Nobody else could verify the linked hazard. Choose another person, or add a supervisor.',
    '没有其他人可以验收关联的隐患。请选择其他人员，或增加一名主管。',
  ],
  not_assignee: ["This work order isn't assigned to you.", '该工单未指派给您。'],
};
