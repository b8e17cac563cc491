import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { createCheckpoint } from '@plant-safety/domain/routes/route-transitions';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Button, IconButton } from '../../ui/button';
import { ListCard, RowDivider } from '../../ui/card';
import { FieldError, type FieldBinding } from '../../ui/forms/field-frame';
import { useItemEditor } from '../../ui/forms/use-item-editor';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { CheckpointSheet } from './checkpoint-sheet';
import { CheckpointRow } from './route-rows';

export function CheckpointListField({
  value: checkpoints,
  onChange,
  error,
  areaId,
}: FieldBinding<Checkpoint[]> & { areaId: string | null }): ReactElement {
  const t = useTranslate();
  const { generateId } = useServices();
  const { editItem, sheetProps } = useItemEditor(checkpoints, onChange);

  function moveCheckpoint(checkpoint: Checkpoint, targetIndex: number): void {
    onChange(checkpoints.filter(({ id }) => id !== checkpoint.id).toSpliced(targetIndex, 0, checkpoint));
  }

  return (
    <Section title={t('routes.checkpoints')}>
      <ListCard>
        {checkpoints.map((checkpoint, index) => (
          <Row key={checkpoint.id} gap="none">
            <RowDivider />
            <Column fill>
              <CheckpointRow checkpoint={checkpoint} index={index} onPress={() => editItem(checkpoint)} />
            </Column>
            <IconButton
              icon={ArrowUp}
              color="textSecondary"
              label={t('routes.checkpoint.moveUp', { name: checkpoint.name })}
              disabled={index === 0}
              onPress={() => moveCheckpoint(checkpoint, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              color="textSecondary"
              label={t('routes.checkpoint.moveDown', { name: checkpoint.name })}
              disabled={index === checkpoints.length - 1}
              onPress={() => moveCheckpoint(checkpoint, index + 1)}
            />
          </Row>
        ))}
      </ListCard>
      <Button
        variant="tinted"
        icon={Plus}
        label={t('routes.checkpoint.add')}
        onPress={() => editItem(createCheckpoint({ id: generateId(), name: '', kind: 'numeric' }, undefined))}
      />
      <FieldError error={error} />
      {sheetProps && <CheckpointSheet areaId={areaId} {...sheetProps} />}
    </Section>
  );
}
