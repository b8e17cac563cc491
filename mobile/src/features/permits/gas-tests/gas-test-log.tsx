import {
  getStrictestLelClass,
  isWithinLimits,
  listFailedReadings,
  listGasReadings,
} from '@plant-safety/domain/permits/gas-limits';
import type { GasTest, LelClass } from '@plant-safety/domain/permits/gas-test-schema';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Badge } from '../../../ui/badge';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { joinFacts, Text } from '../../../ui/text';
import { formatGasReading } from '../permit-text';
import { useUserNameFormatter } from '../use-permits';

const COLLAPSED_ROW_COUNT = 3;

function GasTestRow({ test, lelClass }: { test: GasTest; lelClass: LelClass }): ReactElement {
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const { formatShortDateTime } = useTimeFormatter();
  const isPassing = listFailedReadings(test, lelClass).length === 0;
  return (
    <ListRow
      title={test.samplePoint ?? t('permits.gasTest.defaultPoint')}
      subtitle={joinFacts(formatNames(test.testerId), formatShortDateTime(test.at))}
      trailing={
        <Badge
          tone={isPassing ? 'success' : 'danger'}
          label={t(isPassing ? 'permits.gasTest.passed' : 'permits.gasTest.failed')}
        />
      }
    >
      {listGasReadings(test, lelClass).map((reading) => (
        <Text key={reading.gas} variant="secondary" color={isWithinLimits(reading.value, reading) ? 'text' : 'danger'}>
          {formatGasReading(reading, t)}
        </Text>
      ))}
    </ListRow>
  );
}

/** Newest first, and judged by the limits that hold now. */
export function GasTestLog({ permit: { gasTests } }: { permit: Permit }): ReactElement | null {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  if (gasTests.length === 0) return null;
  const visibleTests = gasTests.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  const expandLink = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section title={t('permits.gasTest.title')} link={visibleTests.length < gasTests.length ? expandLink : undefined}>
      <ListCard>
        {visibleTests.map((test) => (
          <GasTestRow key={test.id} test={test} lelClass={getStrictestLelClass(gasTests)} />
        ))}
      </ListCard>
    </Section>
  );
}
