import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ScreenFooter } from '../../../ui/screens/screen';
import { Text } from '../../../ui/text';
import { createThemedStyles, radius, touchTarget } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { applyKey, BACKSPACE_KEY, type EntryStore } from './entry-store';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['-', '0', '.'],
];

export function Keypad({ entryStore, onNext }: { entryStore: EntryStore; onNext(): unknown }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const labelsByKey: Record<string, string> = { '-': t('rounds.run.minus'), '.': t('rounds.run.decimalPoint') };
  const pressKey = (key: string): void => entryStore.setState(({ text }) => ({ text: applyKey(text, key) }));
  return (
    <ScreenFooter>
      <Row fill align="stretch">
        <Column gap="sm" style={styles.digits}>
          {KEY_ROWS.map((keys) => (
            <Row key={keys[0]}>
              {keys.map((key) => (
                <Touchable
                  key={key}
                  aria-label={labelsByKey[key] ?? key}
                  style={[styles.key, styles.fill]}
                  onPress={() => pressKey(key)}
                >
                  <Text variant="title" allowFontScaling={false}>
                    {key === '-' ? '−' : key}
                  </Text>
                </Touchable>
              ))}
            </Row>
          ))}
        </Column>
        <Column fill gap="sm">
          <Touchable aria-label={t('rounds.run.backspace')} style={styles.key} onPress={() => pressKey(BACKSPACE_KEY)}>
            <Icon icon={Delete} size={24} color="text" />
          </Touchable>
          <Button fill label={t('rounds.run.next')} style={styles.next} onPress={onNext} />
        </Column>
      </Row>
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digits: { flex: 3.2 },
  fill: { flex: 1 },
  key: {
    height: touchTarget.minimum + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  next: { flexDirection: 'column', paddingHorizontal: 0 },
}));
