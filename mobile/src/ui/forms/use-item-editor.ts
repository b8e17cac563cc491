import { useState } from 'react';

export interface ItemSheetProps<Item> {
  item: Item;
  onSave(item: Item): void;
  /** Undefined for a new item. */
  onRemove?(): void;
  onClose(): void;
}

interface ItemEditor<Item> {
  /** Saving an item that is not in the list appends it. */
  editItem(item: Item): void;
  /** Null while the sheet is closed. */
  sheetProps: ItemSheetProps<Item> | null;
}

/** Edits the items of a list field one at a time in a sheet. */
export function useItemEditor<Item extends { id: string }>(
  items: Item[],
  onChange: (items: Item[]) => void,
): ItemEditor<Item> {
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const index = items.findIndex(({ id }) => id === editedItem?.id);
  const isNew = index === -1;

  function finishEditing(updatedItems: Item[]): void {
    onChange(updatedItems);
    setEditedItem(null);
  }

  return {
    editItem: setEditedItem,
    sheetProps: editedItem && {
      item: editedItem,
      onSave: (item) => finishEditing(isNew ? [...items, item] : items.with(index, item)),
      onRemove: isNew ? undefined : () => finishEditing(items.toSpliced(index, 1)),
      onClose: () => setEditedItem(null),
    },
  };
}
