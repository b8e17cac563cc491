import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconTile } from '../icon';
import { ListRow } from '../list-row';

/** The last row of a card of linked records. It opens the form of a new one. */
export function AddRecordRow({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <ListRow
      title={label}
      titleColor="brand"
      leading={<IconTile icon={Plus} tone="brand" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
