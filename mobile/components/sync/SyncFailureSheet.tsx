import { router } from 'expo-router';
import { useRef } from 'react';
import type { SyncFailure } from '../../src/sync/syncStatus';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';
import { SyncFailureCard } from './SyncFailureCard';

interface SyncFailureSheetProps extends SheetVisibilityProps {
  failures: SyncFailure[];
}

export function SyncFailureSheet({ failures, isVisible, onClose }: SyncFailureSheetProps) {
  const editRouteRef = useRef<string>(undefined);

  function closeForEdit(route: string): void {
    editRouteRef.current = route;
    onClose();
  }

  function openEditRoute(): void {
    if (editRouteRef.current) router.push(editRouteRef.current);
    editRouteRef.current = undefined;
  }

  return (
    <Sheet title="Changes that didn’t sync" isVisible={isVisible} onClose={onClose} onClosed={openEditRoute}>
      {failures.map((failure) => (
        <SyncFailureCard key={failure.recordId} failure={failure} title={failure.recordName} onEdit={closeForEdit} />
      ))}
    </Sheet>
  );
}
