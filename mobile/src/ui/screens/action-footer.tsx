import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../button';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { touchTarget } from '../theme';
import { ScreenFooter } from './screen';

interface ActionFooterProps {
  buttons: ButtonProps[];
  /** Names the person who acts next. It shows when there is no button. */
  waitingText?: string | null;
}

/** The pinned next step of a detail screen. */
export function ActionFooter({ buttons, waitingText }: ActionFooterProps): ReactElement | null {
  if (buttons.length > 0) {
    return (
      <ScreenFooter>
        {buttons.map((button) => (
          <Button key={button.label} fill {...button} />
        ))}
      </ScreenFooter>
    );
  }
  if (!waitingText) return null;
  return (
    <ScreenFooter>
      <Row fill justify="center" style={{ minHeight: touchTarget.minimum }}>
        <Icon icon={Hourglass} size={18} />
        <Text variant="label" color="textSecondary">
          {waitingText}
        </Text>
      </Row>
    </ScreenFooter>
  );
}
