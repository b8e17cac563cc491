import type { ErrorMessages, MessageTree } from '../message-types';

export const certificateMessages = {
  kinds: {
    welding: ['Welding and hot cutting', '焊接与热切割作业'],
    electrical: ['Electrician', '电工作业'],
    work_at_height: ['Work at height', '高处作业'],
    lifting: ['Crane and lifting', '起重作业'],
    confined_space: ['Confined space', '受限空间作业'],
    attendant: ['Permit attendant', '特殊作业监护人'],
    hazardous_process: ['Hazardous process operator', '危险化学品安全作业'],
    pressure_vessel: ['Pressure vessel operator', '压力容器作业'],
    forklift: ['Forklift driver', '叉车司机'],
    safety_management: ['Safety management', '安全生产管理人员'],
    first_aid: ['First aid', '急救员'],
    other: ['Other', '其他'],
  },
  statuses: {
    none: ['No certificate', '无证书'],
    valid: ['Valid to {{date}}', '有效期至 {{date}}'],
    expiring: ['Expires {{date}}', '{{date}}到期'],
    expired: ['Expired {{date}}', '{{date}}已过期'],
  },
  notifications: {
    expiring: ['Certificate expires on {{date}}', '证书将于 {{date}}到期'],
    expired: ['Certificate expired on {{date}}', '证书已于 {{date}}过期'],
  },
} satisfies MessageTree;

export const certificateErrors: ErrorMessages = {
  kind_name_required: ['Enter the name printed on the certificate.', '请填写证书上的名称。'],
};
