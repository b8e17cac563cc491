import type { HandoverSummary } from '@plant-safety/domain/handovers/handover-schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { openRecord } from '../../ui/navigation';
import { RECORD_ICONS } from '../../ui/records/record-icons';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useSummaryGroups, type SummaryItem } from './use-summary-groups';

function renderItem({ recordType, recordId, title, subtitle, status, tone }: SummaryItem, index: number): ReactElement {
  return (
    <ListRow
      key={index}
      title={title}
      leading={<IconTile icon={RECORD_ICONS[recordType]} tone={tone} />}
      onPress={() => openRecord(recordType, recordId)}
    >
      <Row wrap style={{ rowGap: 2, marginTop: 2 }}>
        <Badge tone={tone} label={status} />
        <Text variant="secondary">{subtitle}</Text>
      </Row>
    </ListRow>
  );
}

export function SummarySections({ summary }: { summary: HandoverSummary }): ReactElement {
  const t = useTranslate();
  const groups = useSummaryGroups(summary);
  const emptyGroups = groups.filter(({ items }) => items.length === 0);
  const hasItems = emptyGroups.length < groups.length;
  return (
    <>
      {groups.map(({ title, items }) => (
        <ListSection key={title} title={title} detail={String(items.length)}>
          {items.map(renderItem)}
        </ListSection>
      ))}
      {emptyGroups.length > 0 && (
        <Section title={t(hasItems ? 'handovers.summary.nothingElse' : 'handovers.summary.nothingToReport')}>
          <Card>
            {emptyGroups.map(({ title }) => (
              <Row key={title} gap="md">
                <Icon icon={CircleCheck} color="success" />
                <Text fill>{title}</Text>
                <Text variant="secondary">{t('handovers.summary.none')}</Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function NewItemSection({ summary }: { summary: HandoverSummary }): ReactElement {
  const t = useTranslate();
  const items = useSummaryGroups(summary).flatMap((group) => group.items);
  return <ListSection title={t('handovers.summary.newItems')}>{items.map(renderItem)}</ListSection>;
}
