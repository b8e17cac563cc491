import type { MessageTree } from '../message-types';

export const homeMessages = {
  title: ['Home', '首页'],
  greetings: {
    morning: ['Morning, {{name}}', '早上好，{{name}}'],
    afternoon: ['Afternoon, {{name}}', '下午好，{{name}}'],
    evening: ['Evening, {{name}}', '晚上好，{{name}}'],
  },
  nextUp: ['Next up', '下一项'],
  counts: {
    rounds: ['Rounds due', '待巡检'],
    permits: ['Permits awaiting me', '待我审批作业票'],
    hazards: ['Hazards assigned', '待整改'],
    workOrders: ['Work orders', '维修工单'],
    training: ['Training due', '待培训'],
    overdue: ['{{total}} overdue', '{{total}} 项逾期'],
  },
  hazardsNeedingMe: ['Hazards to assign or verify', '待指派或验收的隐患'],
  open: {
    permit: ['Review permit', '审批作业票'],
    hazard: ['Open hazard', '查看隐患'],
    work_order: ['Open work order', '查看工单'],
    course: ['Open course', '开始学习'],
  },
  setup: {
    title: ['Set up your plant', '完成工厂设置'],
    progress: ['{{done}} of {{total}}', '{{done}}/{{total}}'],
    areas: ['Add your areas', '添加区域'],
    equipment: ['Add your equipment', '添加设备'],
    people: ['Invite your team', '邀请成员'],
    routes: ['Create an inspection route', '创建巡检路线'],
  },
  modules: {
    title: ['Plant', '工作台'],
    safety: ['Safety', '安全'],
    equipment: ['Equipment and maintenance', '设备与维修'],
    process: ['Process', '工艺'],
    training: ['Training', '培训'],
    management: ['Management', '管理'],
  },
} satisfies MessageTree;
