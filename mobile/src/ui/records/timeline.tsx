import type { HistoryEvent } from '@plant-safety/domain/records/history-event';
import type { MessageKey } from '@plant-safety/locales/translator';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../session/use-account';
import { useRecordTable } from '../../session/use-records';
import { useTimeFormatter } from '../../session/use-time-formatter';
import { Avatar } from '../avatar';
import { Card } from '../card';
import { IconTile } from '../icon';
import { Column, Row } from '../layout';
import { Section } from '../section';
import { joinFacts, Text } from '../text';
import { createThemedStyles, spacing } from '../theme';

interface TimelineProps<Action extends string> {
  history: HistoryEvent<Action>[];
  /** The message follows the actor's name and may contain `{{target}}`. A job's message is a whole sentence. */
  getMessageKey(action: Action): MessageKey;
}

/** A record's history, newest first. */
export function Timeline<Action extends string>({ history, getMessageKey }: TimelineProps<Action>): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const users = useRecordTable('user');
  const { formatDateTime } = useTimeFormatter();
  const findName = (userId: string | null): string => (userId && users.get(userId)?.name) ?? '';

  return (
    <Section title={t('common.timeline')}>
      <Card style={styles.card}>
        {[...history].reverse().map((event, index) => {
          const actorName = findName(event.userId);
          const isLast = index === history.length - 1;
          return (
            <Row key={history.length - index} gap="md" align="stretch">
              <Column gap="none" align="center">
                {actorName ? <Avatar name={actorName} /> : <IconTile icon={Clock} size={36} />}
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column fill gap="none" style={!isLast && styles.entry}>
                <Text>
                  {actorName ? <Text variant="bodyStrong">{actorName} </Text> : null}
                  {t(getMessageKey(event.action), { target: findName(event.targetUserId) })}
                </Text>
                <Text variant="secondary">{joinFacts(formatDateTime(event.at), event.note)}</Text>
              </Column>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  entry: { paddingBottom: spacing.md },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
}));
