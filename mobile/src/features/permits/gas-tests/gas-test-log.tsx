import {
  getStrictestLelClass,
  isWithinLimits,
  listFailedReadings,
  listGasReadings,
} from '@plant-safety/domain/permits/gas-limits';
import type { GasTest, LelClass } from '@plant-safety/domain/permits/gas-test-schema';
import type { StartBlocker } from '@plant-safety/domain/permits/start-blockers';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Badge } from '../../../ui/badge';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { joinFacts, Text } from '../../../ui/text';
import { useUserNameFormatter } from '../../users/use-user-name-formatter';
import { formatGasReading } from '../permit-text';

const COLLAPSED_ROW_COUNT = 3;

interface GasTestRowProps {
  test: GasTest;
  lelClass: LelClass;
  blockers: StartBlocker[];
}

/** A test that is too old for a start is not shown as passed. */
function GasTestBadge({ test, lelClass, blockers }: GasTestRowProps): ReactElement {
  const t = useTranslate();
  if (listFailedReadings(test, lelClass).length > 0) return <Badge tone="danger" label={t('permits.gasTest.failed')} />;
  const isStale = blockers.some(
    (blocker) =>
      blocker.code === 'gas_test_stale' && blocker.samplePoint === test.samplePoint && blocker.sampledAt >= test.at,
  );
  if (isStale) return <Badge tone="warning" label={t('permits.gasTest.stale')} />;
  return <Badge tone="success" label={t('permits.gasTest.passed')} />;
}

function GasTestRow(props: GasTestRowProps): ReactElement {
  const { test, lelClass } = props;
  const t = useTranslate();
  const formatNames = useUserNameFormatter();
  const { formatShortDateTime } = useTimeFormatter();
  return (
    <ListRow
      title={test.samplePoint ?? t('permits.gasTest.defaultPoint')}
      subtitle={joinFacts(formatNames(test.testerId), formatShortDateTime(test.at))}
      trailing={<GasTestBadge {...props} />}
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
export function GasTestLog({ gasTests, blockers }: { gasTests: GasTest[]; blockers: StartBlocker[] }): ReactElement {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTests = gasTests.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  const expandLink = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <ListSection
      title={t('permits.gasTest.title')}
      link={visibleTests.length < gasTests.length ? expandLink : undefined}
    >
      {visibleTests.map((test) => (
        <GasTestRow key={test.id} test={test} lelClass={getStrictestLelClass(gasTests)} blockers={blockers} />
      ))}
    </ListSection>
  );
}
