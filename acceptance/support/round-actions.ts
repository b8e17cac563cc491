import { pressControl } from './app-actions';

const KEY_LABELS = { '-': 'Minus', '.': 'Decimal point' };

export async function typeReading(text) {
  for (const key of text) await pressControl(KEY_LABELS[key] ?? key);
}
