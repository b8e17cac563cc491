import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { CodeScanner } from '../../ui/camera/code-scanner';
import { playHaptic } from '../../ui/haptics';
import { Column } from '../../ui/layout';
import { openRecord } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screens/screen';
import { spacing } from '../../ui/theme';
import { useActiveEquipment } from '../equipment/use-equipment';

export function ScanScreen(): ReactElement {
  const t = useTranslate();
  const equipmentItems = useActiveEquipment();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);

  function handleScan(text: string): void {
    const equipment = equipmentItems.find(({ tag }) => tag === text);
    playHaptic(equipment ? 'success' : 'error');
    setIsCodeUnknown(!equipment);
    if (equipment) openRecord('equipment', equipment.id);
  }

  return (
    <Screen title={t('scan.title')} headerKind="tab" isScrollable={false}>
      <Column fill style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
        <CodeScanner onScan={handleScan} />
        {isCodeUnknown ? (
          <Notice tone="danger" icon={CircleAlert} title={t('scan.unknownCode')} />
        ) : (
          <Notice tone="neutral" icon={ScanLine} title={t('scan.instruction')} />
        )}
      </Column>
    </Screen>
  );
}
