import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useServices } from '../../../services/services-context';
import { useTranslate } from '../../../session/use-account';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconTile } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ActionFooter } from '../../../ui/screens/action-footer';
import { Screen } from '../../../ui/screens/screen';
import { Text } from '../../../ui/text';
import { CheckpointHeading, OverviewButton, type StepProps } from './checkpoint-heading';

/** One confirmation covers the whole round. */
export function CameraDeniedStep({ run, checkpoint }: StepProps): ReactElement {
  const t = useTranslate();
  const { openSystemSettings } = useServices();
  const qrCodes = run.route.checkpoints.map(({ qrCode }) => qrCode);
  const continueButton = { label: t('rounds.run.skipScan'), onPress: () => run.recordArrivals(qrCodes, false) };
  return (
    <Screen
      title={run.round.routeName}
      headerAction={<OverviewButton onPress={run.showOverview} />}
      footer={<ActionFooter buttons={[continueButton]} />}
    >
      <CheckpointHeading run={run} checkpoint={checkpoint} />
      <Card>
        <Row gap="md">
          <IconTile icon={CameraOff} size={56} />
          <Text role="heading" variant="title">
            {t('camera.denied.title')}
          </Text>
        </Row>
        <Text color="textSecondary">{t('rounds.run.cameraDeniedText', { code: checkpoint.qrCode })}</Text>
        <Button compact variant="tinted" label={t('common.openSettings')} onPress={openSystemSettings} />
      </Card>
    </Screen>
  );
}
