import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useNow } from '../../session/use-now';
import { useSession } from '../../session/use-session';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { PushPermissionButton } from './push-permission-button';
import { usePushState } from './use-push';

const HIDDEN_UNTIL_KEY = 'push-prompt-hidden-until';
export const PROMPT_DISMISSAL_DURATION_MS = 7 * DAY_MS;

/** Explains what alerts are for before the system asks for the permission. Renders nothing once it is granted. */
export function PushPrompt({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const t = useTranslate();
  const now = useNow();
  const { drafts } = useSession();
  const { permission } = usePushState();
  const [hiddenUntil, setHiddenUntil] = useState(() => drafts.findDraft<Instant>(HIDDEN_UNTIL_KEY));
  if (permission === null || permission === 'granted' || (hiddenUntil && now < hiddenUntil)) return null;

  function dismissPrompt(): void {
    const instant = addDuration(now, PROMPT_DISMISSAL_DURATION_MS);
    setHiddenUntil(instant);
    void drafts.saveDraft(HIDDEN_UNTIL_KEY, instant);
  }

  const isDenied = permission === 'denied';
  return (
    <Card style={style}>
      <Row gap="md">
        <IconTile icon={isDenied ? BellOff : BellRing} tone={isDenied ? 'warning' : 'brand'} />
        <Text variant="bodyStrong" fill>
          {t(`push.prompt.${permission}`)}
        </Text>
        <View style={styles.dismissButton}>
          <IconButton icon={X} color="textSecondary" label={t('push.prompt.dismiss')} onPress={dismissPrompt} />
        </View>
      </Row>
      <Text variant="secondary">{t(`push.explanations.${permission}`)}</Text>
      <PushPermissionButton />
    </Card>
  );
}

const styles = StyleSheet.create({ dismissButton: { margin: -spacing.md, marginLeft: -spacing.sm } });
