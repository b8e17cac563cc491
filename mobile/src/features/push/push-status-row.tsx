import type { MessageKey } from '@plant-safety/locales/translator';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { IconTile, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { spacing, type Tone } from '../../ui/theme';
import { PushPermissionButton } from './push-permission-button';
import type { PushState } from './push-registration';
import { TestPushButton } from './test-push-button';
import { usePushState } from './use-push';

type PushStatus = 'undetermined' | 'denied' | PushState['remoteStatus'];

const STATUS_STYLES: Record<PushStatus, { titleKey: MessageKey; icon: IconComponent; tone: Tone }> = {
  undetermined: { titleKey: 'push.status.off', icon: BellOff, tone: 'warning' },
  denied: { titleKey: 'push.status.off', icon: BellOff, tone: 'warning' },
  connecting: { titleKey: 'push.status.connecting', icon: Bell, tone: 'neutral' },
  no_token: { titleKey: 'push.status.localOnly', icon: Bell, tone: 'warning' },
  no_provider: { titleKey: 'push.status.localOnly', icon: Bell, tone: 'warning' },
  registered: { titleKey: 'push.status.on', icon: BellRing, tone: 'success' },
};

/** A row of a `ListCard` that says whether alerts reach this phone, with the action that applies. */
export function PushStatusRow(): ReactElement {
  const t = useTranslate();
  const { permission, remoteStatus } = usePushState();
  const isOff = permission === 'undetermined' || permission === 'denied';
  const status = isOff ? permission : remoteStatus;
  const { titleKey, icon, tone } = STATUS_STYLES[status];
  return (
    <View>
      <ListRow
        title={t(titleKey)}
        subtitle={t(`push.explanations.${status}`)}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <View style={styles.action}>{isOff ? <PushPermissionButton /> : <TestPushButton />}</View>
    </View>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
