import type { ImportColumn } from '../tables/header-matcher';

export const TAG_HEADERS = ['Tag', '位号', 'Equipment tag', '设备位号', 'Tag number', 'Tag no.', '设备编号'];

export const AREA_COLUMN: ImportColumn = {
  getHeader: (t) => t('areas.area'),
  aliases: ['Area name', '所在区域', '所属区域', '区域名称', '所属车间', '车间', '所属装置', '装置', 'Location'],
  isRequired: true,
};

export const EQUIPMENT_COLUMN: ImportColumn = {
  getHeader: (t) => t('imports.columns.equipmentTag'),
  aliases: [...TAG_HEADERS, 'Equipment tags', '关联设备', '设备'],
};
