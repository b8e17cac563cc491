import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../session/use-account';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { ActionFooter } from '../../../ui/screens/action-footer';
import { ScreenFooter } from '../../../ui/screens/screen';

export function ConditionFooter({
  onChoose,
  onNext,
}: {
  onChoose(isOk: boolean): unknown;
  onNext(): unknown;
}): ReactElement {
  const t = useTranslate();
  return (
    <ScreenFooter>
      <Column fill gap="xs">
        <Row>
          <Button
            variant="dangerTinted"
            icon={TriangleAlert}
            label={t('rounds.result.abnormal')}
            style={styles.choice}
            onPress={() => onChoose(false)}
          />
          <Button icon={Check} label={t('rounds.result.ok')} style={styles.choice} onPress={() => onChoose(true)} />
        </Row>
        <Button variant="link" label={t('rounds.run.next')} onPress={onNext} />
      </Column>
    </ScreenFooter>
  );
}

interface AbnormalResultFooterProps {
  onEdit(): void;
  onReportHazard(): unknown;
  onNext(): unknown;
}

/** Replaces the input controls, which would cover the operator's response on a small screen. */
export function AbnormalResultFooter({ onEdit, onReportHazard, onNext }: AbnormalResultFooterProps): ReactElement {
  const t = useTranslate();
  return (
    <ActionFooter
      buttons={[
        { label: t('common.edit'), variant: 'secondary', onPress: onEdit },
        { label: t('hazards.report'), variant: 'dangerTinted', onPress: onReportHazard },
        { label: t('rounds.run.next'), onPress: onNext },
      ]}
    />
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, minHeight: 96, flexDirection: 'column' } });
