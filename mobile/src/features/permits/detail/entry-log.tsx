import type { EntryInput } from '@plant-safety/domain/permits/permit-inputs';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState, getWorkerKey, listOccupants } from '@plant-safety/domain/permits/permit-status';
import { nameSchema } from '@plant-safety/domain/records/field-schemas';
import { compareInstants, type Instant } from '@plant-safety/domain/time/instant';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslate } from '../../../session/use-account';
import { useSession } from '../../../session/use-session';
import { useTimeFormatter } from '../../../session/use-time-formatter';
import { Button } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { TextEntrySheet } from '../../../ui/forms/text-entry-sheet';
import { playHaptic } from '../../../ui/haptics';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section, TextLink } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { permitCommands } from '../permit-commands';

const COLLAPSED_ROW_COUNT = 4;
const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Who is inside a confined space. An exit can be logged in every state, and an entry during active work. */
export function EntryLog({ permit, now }: { permit: Permit; now: Instant }): ReactElement {
  const t = useTranslate();
  const { queueCommand } = useSession();
  const { formatShortDateTime } = useTimeFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isActive = getEffectiveState(permit, now) === 'active';
  const occupants = listOccupants(permit);
  // A row stays after its exit, so that no other person's button moves under the finger.
  const entrants = [...permit.workers, ...permit.entries];
  const entrantsByKey = new Map(entrants.map((entrant) => [getWorkerKey(entrant), entrant]));
  const entries = [...permit.entries].sort((first, second) => compareInstants(first.at, second.at)).reverse();
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT);

  async function logEntry(input: EntryInput): Promise<void> {
    await queueCommand(permitCommands.recordEntry, permit.id, input);
    playHaptic('success');
  }

  /** Keeps the button busy, because a double tap would log the exit of a person who has just entered. */
  async function toggleEntry(input: EntryInput): Promise<void> {
    await logEntry(input);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  }

  return (
    <Section title={t('permits.entries.title')} detail={t('permits.entries.insideCount', { total: occupants.length })}>
      <ListCard>
        {[...entrantsByKey].map(([key, { name, userId }]) => {
          const occupant = occupants.find((entry) => getWorkerKey(entry) === key);
          const direction = occupant ? 'out' : 'in';
          return (
            <ListRow
              key={key}
              title={name}
              subtitle={
                occupant
                  ? t('permits.entries.insideSince', { time: formatShortDateTime(occupant.at) })
                  : t('permits.entries.outside')
              }
              trailing={
                (isActive || occupant) && (
                  <Button
                    compact
                    variant={occupant ? 'primary' : 'tinted'}
                    label={t(`permits.entries.actions.${direction}`)}
                    onPress={() => toggleEntry({ name, userId, direction })}
                  />
                )
              }
            />
          );
        })}
      </ListCard>
      {isActive && (
        <Button
          compact
          variant="tinted"
          icon={UserPlus}
          label={t('permits.entries.addPerson')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {entries.length > 0 && (
        <Card>
          {visibleEntries.map(({ id, name, direction, at }) => (
            <Row key={id}>
              <Icon icon={direction === 'in' ? LogIn : LogOut} size={16} />
              <Text fill variant="secondary" color="text">
                {t(`permits.entries.events.${direction}`, { name })}
              </Text>
              <Text variant="secondary">{formatShortDateTime(at)}</Text>
            </Row>
          ))}
          {visibleEntries.length < entries.length && (
            <TextLink label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
          )}
        </Card>
      )}
      {isSheetOpen && (
        <TextEntrySheet
          title={t('permits.entries.addPerson')}
          label={t('permits.form.contractorName')}
          schema={nameSchema}
          onSubmit={(name) => logEntry({ name, direction: 'in' })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
