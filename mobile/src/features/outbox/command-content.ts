import type { OutboxCommand } from '../../store/plant-store';

const TITLE_FIELDS = ['number', 'title', 'name', 'routeName'];
const CONTENT_FIELDS = ['description', 'value', 'skipReason', 'note'];

function listFieldTexts(source: object, fieldNames: string[]): string[] {
  const values = new Map<string, unknown>(Object.entries(source));
  return fieldNames.flatMap((fieldName) => {
    const value = values.get(fieldName);
    return (typeof value === 'string' && value !== '') || typeof value === 'number' ? [String(value)] : [];
  });
}

/** Names the command's record. A rejected create has no record, so its body is the source. */
export function formatCommandTarget(command: OutboxCommand, record: object | undefined): string {
  return listFieldTexts(record ?? command.body, TITLE_FIELDS).join(' · ');
}

/** The text and readings that the user entered. */
export function formatCommandContent(command: OutboxCommand): string {
  return listFieldTexts(command.body, CONTENT_FIELDS).join(' · ');
}
