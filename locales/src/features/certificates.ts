import type { ErrorMessages, MessageTree } from '../message-types';

export const certificateMessages = {
  title: ['Certificates', '资格证书'],
  certificate: ['Certificate', '证书'],
  mine: ['My certificates', '我的证书'],
  add: ['Add certificate', '添加证书'],
  edit: ['Edit certificate', '编辑证书'],
  renew: ['Record a renewal', '登记换证'],
  archive: ['Archive certificate', '归档证书'],
  archiveText: [
    'It leaves the list, and permits no longer check it. Use this when the holder no longer does that work.',
    '归档后不再显示在列表中，作业票也不再核验该证书。适用于持证人不再从事该作业的情况。',
  ],
  holder: ['Holder', '持证人'],
  kind: ['Kind', '证书类别'],
  kindName: ['Certificate name', '证书名称'],
  number: ['Number', '证书编号'],
  expiresOn: ['Expiry date', '有效期至'],
  expiresOnHint: ['As printed on it', '以证书所载为准'],
  photo: ['Photo', '证书照片'],
  superseded: ['Renewed', '已换证'],
  list: {
    renewal: ['To renew', '待换证'],
    expiry: ['Expiry date', '到期日期'],
    past: ['Past', '历史'],
    searchPlaceholder: ['Search name, kind or number', '搜索姓名、类别或编号'],
    emptyText: ['Show your certificates to the safety officer, who records them here.', '请将证书交给安全员登记。'],
    editorEmptyText: [
      'Record who is certified for what. Permits check the dates, and holders are reminded 60 days ahead.',
      '登记人员的资格证书。作业票会核验有效期，并提前 60 天提醒持证人。',
    ],
  },
  detail: {
    expiredTitle: ['Blocks permit work', '不得参与作业'],
    expiredText: [
      "A permit with this person among its workers can't start until the certificate is renewed.",
      '换证之前，作业人员中包含此人的作业票无法开工。',
    ],
    expiresIn_one: ['Expires in {{count}} day', '{{count}} 天后到期'],
    expiresIn_other: ['Expires in {{count}} days', '{{count}} 天后到期'],
    lastDay: ['Today is its last day', '今天到期'],
    expiringText: [
      'Book the renewal now. An expired certificate blocks permit work.',
      '请尽快办理换证，过期后不得参与作业。',
    ],
    renewedBy: ['Replaced by', '新证书'],
  },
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
    valid: ['Valid until {{date}}', '有效期至 {{date}}'],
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
