import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon, type IconComponent } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface CountTileProps {
  label: string;
  icon: IconComponent;
  count: number;
  overdueCount?: number;
  href: string;
}

export function CountTile({ label, icon, count, overdueCount = 0, href }: CountTileProps): ReactElement {
  const t = useTranslate();
  const overdueText = overdueCount > 0 && t('home.counts.overdue', { total: overdueCount });
  return (
    <Touchable
      aria-label={[`${label}: ${count}`, overdueText].filter(Boolean).join(', ')}
      style={{ flex: 1 }}
      onPress={() => router.push(href)}
    >
      <Card style={{ flexGrow: 1, gap: 0, padding: spacing.md }}>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="largeTitle">{count}</Text>
          {overdueText ? <Badge tone="danger" label={overdueText} /> : <Icon icon={icon} />}
        </Row>
        <Text variant="label">{label}</Text>
      </Card>
    </Touchable>
  );
}
