import { LABELS_PER_SHEET, type Label } from '@plant-safety/domain/exports/qr-labels';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslate } from '../../session/use-account';
import { useStoredRecord } from '../../session/use-records';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QrCode } from '../../ui/qr-code';
import { Section } from '../../ui/section';
import { joinFacts, Text } from '../../ui/text';

export function LabelPreview({ label, labelCount }: { label: Label; labelCount: number }): ReactElement {
  const t = useTranslate();
  const area = useStoredRecord('area', label.areaId);
  const countText = joinFacts(
    t('exports.labels.labelCount', { count: labelCount }),
    t('exports.labels.sheetCount', { count: Math.ceil(labelCount / LABELS_PER_SHEET) }),
  );
  return (
    <Section title={t('exports.labels.preview')} detail={countText}>
      <Card>
        <Row gap="md">
          <QrCode text={label.code} label={label.code} size={120} />
          <Column fill gap="xs">
            <Text variant="title">{label.code}</Text>
            <Text>{label.name}</Text>
            <Text variant="secondary">{area?.name}</Text>
          </Column>
        </Row>
      </Card>
      <Notice
        tone="neutral"
        icon={Printer}
        title={t('exports.labels.paperTitle')}
        text={t('exports.labels.paperText')}
      />
    </Section>
  );
}
