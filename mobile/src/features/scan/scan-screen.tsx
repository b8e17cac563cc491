import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Button } from '../../ui/button';
import { CodeScanner } from '../../ui/camera/code-scanner';
import type { IconComponent } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screens/screen';
import { spacing, type Tone } from '../../ui/theme';
import { useCodeLookup, type LookupStatus } from './use-code-lookup';

const STATUS_APPEARANCES: Record<LookupStatus, { tone: Tone; icon: IconComponent }> = {
  idle: { tone: 'neutral', icon: ScanLine },
  loadingPermit: { tone: 'info', icon: Hourglass },
  permitUnavailable: { tone: 'warning', icon: CloudOff },
  unknownCode: { tone: 'danger', icon: CircleAlert },
};

export function ScanScreen(): ReactElement {
  const t = useTranslate();
  const { status, openCode } = useCodeLookup();
  return (
    <Screen title={t('scan.title')} headerKind="tab" isScrollable={false}>
      <Column fill style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <CodeScanner onScan={openCode} />
        <Notice {...STATUS_APPEARANCES[status]} title={t(status === 'idle' ? 'scan.instruction' : `scan.${status}`)} />
        <Button
          compact
          variant="secondary"
          icon={Search}
          label={t('scan.searchInstead')}
          onPress={() => router.push('/search')}
        />
      </Column>
    </Screen>
  );
}
