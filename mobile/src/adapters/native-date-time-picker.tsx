import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../services/app-services';
import { useAccount, useTranslate } from '../session/use-account';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheets/sheet';
import { useTheme } from '../ui/theme';

/** Android shows its own dialog. */
function AndroidPicker({ mode, value, timeZone, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  // The element is created once, because new props reset the open dialog.
  const [picker] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={new Date(value)}
      timeZoneName={timeZone}
      is24Hour
      onValueChange={(_event, date) => onConfirm(date.toISOString())}
      onDismiss={onCancel}
    />
  ));
  return picker;
}

/** iOS provides an inline view, which needs a sheet and a button. */
function IosPicker({ title, mode, value, timeZone, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const t = useTranslate();
  const language = useAccount((account) => account.language);
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(new Date(value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(date.toISOString())} />}
    >
      <DateTimePicker
        style={{ alignSelf: 'center' }}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        timeZoneName={timeZone}
        locale={language === 'en' ? 'en-GB' : language}
        themeVariant={scheme}
        accentColor={colors.brand}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
