import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { Button, IconButton } from '../button';
import { EmptyState } from '../states/empty-state';
import { createThemedStyles, radius, spacing } from '../theme';

/** Asks for the camera permission, explains a denial, and adds the torch button to a camera view. */
export function CameraFrame({ renderView }: { renderView(isTorchOn: boolean): ReactNode }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { camera, openSystemSettings } = useServices();
  const { status, requestPermission } = camera.usePermission();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const requestInitialPermission = useEffectEvent(() => {
    if (status === 'undetermined') void requestPermission();
  });
  useEffect(() => requestInitialPermission(), []);
  useEffect(() => Keyboard.dismiss(), []);

  if (status !== 'granted') {
    return (
      <ScrollView contentContainerStyle={styles.explanation}>
        <EmptyState icon={CameraOff} tone="neutral" title={t('camera.denied.title')} text={t('camera.denied.text')}>
          {status === 'denied' ? (
            <Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />
          ) : (
            <Button variant="secondary" label={t('camera.allow')} onPress={requestPermission} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View style={styles.frame}>
      {renderView(isTorchOn)}
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
          color={isTorchOn ? 'camera' : 'onCamera'}
          background={isTorchOn ? 'onCamera' : 'cameraControl'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  explanation: { flexGrow: 1 },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.camera },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
