import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { goBack } from '../navigation';
import type { MenuItem } from '../screens/action-menu';
import { ArchiveSheet } from './archive-sheet';

interface ArchiveAction {
  menuItem: MenuItem;
  /** The confirmation, to be rendered within the screen. */
  sheet: ReactNode;
}

/** Archives the record of a detail screen after a confirmation, and leaves the screen. */
export function useArchiveAction(options: RecordReference & { title: string; text: string }): ArchiveAction {
  const [isOpen, setIsOpen] = useState(false);
  return {
    menuItem: { label: options.title, icon: Archive, isDestructive: true, onPress: () => setIsOpen(true) },
    sheet: isOpen && <ArchiveSheet {...options} onArchived={goBack} onClose={() => setIsOpen(false)} />,
  };
}
