import type { ErrorMessages, MessageTree } from '../message-types';

export const areaMessages = {
  title: ['Areas', '区域'],
  area: ['Area', '区域'],
  all: ['All areas', '全部区域'],
  name: ['Area name', '区域名称'],
  add: ['Add area', '添加区域'],
  edit: ['Edit area', '编辑区域'],
  archive: ['Archive {{name}}', '归档“{{name}}”'],
  archiveText: ['It can no longer be chosen. Past records keep its name.', '归档后不可再选择，历史记录中保留其名称。'],
  searchPlaceholder: ['Search areas', '搜索区域'],
  emptyText: [
    'Divide the plant into areas, such as the tank farm or the pump house.',
    '将工厂划分为区域，如罐区、泵房。',
  ],
  pickerEmptyText: ['The plant has no areas. A plant admin can add them.', '工厂还没有区域，工厂管理员可以添加。'],
  equipmentCount_one: ['{{count}} equipment item', '{{count}} 台设备'],
  equipmentCount_other: ['{{count}} equipment items', '{{count}} 台设备'],
} satisfies MessageTree;

export const areaErrors: ErrorMessages = {
  area_in_use: [
    'This area is still in use. Move or close what belongs to it first.',
    '该区域仍在使用中，请先迁移或关闭其中的内容。',
  ],
  duplicate_area_name: ['An area already has this name.', '已存在同名区域。'],
};
