import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { formatResultValue } from '@plant-safety/locales/reading-formatter';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Icon, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { joinFacts, Text } from '../../ui/text';
import { ResultFlags } from './round-badges';

export function getResultAppearance(result: Result): { icon: IconComponent; color: 'danger' | 'warning' | 'success' } {
  if (result.abnormal) return { icon: TriangleAlert, color: 'danger' };
  return result.value === null ? { icon: CircleSlash, color: 'warning' } : { icon: CircleCheck, color: 'success' };
}

export function ResultRow({
  result,
  hasTag = true,
  onPress,
  children,
}: PropsWithChildren<{ result: Result; hasTag?: boolean; onPress?(): void }>): ReactElement {
  const t = useTranslate();
  const { formatShortDateTime } = useTimeFormatter();
  const author = useStoredRecord('user', result.userId);
  const equipment = useStoredRecord('equipment', hasTag ? result.equipmentId : null);
  return (
    <ListRow
      title={result.checkpointName}
      subtitle={joinFacts(equipment?.tag, author?.name, formatShortDateTime(result.at), result.skipReason, result.note)}
      leading={<Icon {...getResultAppearance(result)} />}
      trailing={
        result.value !== null && (
          <Text variant="bodyStrong" align="right" color={result.abnormal ? 'danger' : 'text'}>
            {formatResultValue(result, t)}
          </Text>
        )
      }
      hasChevron={false}
      onPress={onPress}
    >
      <ResultFlags result={result} />
      {children}
    </ListRow>
  );
}
