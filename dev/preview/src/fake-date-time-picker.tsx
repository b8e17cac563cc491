import { toInstant, toLocalDateTime } from '@plant-safety/domain/time/plant-time';
import type { DateTimePickerProps } from '@plant-safety/mobile/src/services/app-services';
import { useTranslate } from '@plant-safety/mobile/src/session/use-account';
import { Button } from '@plant-safety/mobile/src/ui/button';
import { Sheet } from '@plant-safety/mobile/src/ui/sheets/sheet';
import { useState, type ReactElement } from 'react';

export function FakeDateTimePicker({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const t = useTranslate();
  const localDateTime = toLocalDateTime(value, timeZone);
  const [text, setText] = useState(localDateTime[mode]);
  const footer = (
    <Button
      label={t('common.done')}
      disabled={text === ''}
      onPress={() => onConfirm(toInstant({ ...localDateTime, [mode]: text }, timeZone))}
    />
  );
  return (
    <Sheet title={title} footer={footer} onClose={onCancel}>
      <input
        type={mode}
        aria-label="Simulated picker"
        value={text}
        onChange={({ target }) => setText(target.value)}
        style={{ padding: 14, fontSize: 20 }}
      />
    </Sheet>
  );
}
