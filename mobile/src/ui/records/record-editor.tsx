import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { ReactElement } from 'react';
import { RoleGuard } from '../screens/role-guard';
import { RecordLoader } from './record-loader';

interface RecordEditorProps<Type extends RecordType> {
  title: string;
  recordType: Type;
  /** Undefined for a new record. */
  recordId: string | undefined;
  isAllowed(user: User): boolean;
  children(record?: RecordsByType[Type]): ReactElement;
}

/** Checks the role and loads the record for a form that both creates and edits. */
export function RecordEditor<Type extends RecordType>({
  title,
  recordType,
  recordId,
  isAllowed,
  children,
}: RecordEditorProps<Type>): ReactElement {
  return (
    <RoleGuard title={title} isAllowed={isAllowed}>
      {recordId ? (
        <RecordLoader title={title} recordType={recordType} recordId={recordId}>
          {children}
        </RecordLoader>
      ) : (
        children()
      )}
    </RoleGuard>
  );
}
