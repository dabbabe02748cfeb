import { router } from 'expo-router';
import { useRef } from 'react';
import type { SyncFailure } from '../../src/sync/syncStatus';
import { Sheet } from '../ui/Sheet';
import { SyncFailureCard } from './SyncFailureCard';

interface SyncFailureSheetProps {
  failures: SyncFailure[];
  isVisible: boolean;
  onClose(): void;
}

export function SyncFailureSheet({ failures, isVisible, onClose }: SyncFailureSheetProps) {
  const editRoute = useRef<string>(undefined);

  function closeForEdit(route: string): void {
    editRoute.current = route;
    onClose();
  }

  function openEditRoute(): void {
    if (editRoute.current) router.push(editRoute.current);
    editRoute.current = undefined;
  }

  return (
    <Sheet title="Changes that didn’t sync" isVisible={isVisible} onClose={onClose} onClosed={openEditRoute}>
      {failures.map((failure) => (
        <SyncFailureCard key={failure.recordId} failure={failure} title={failure.recordName} onEdit={closeForEdit} />
      ))}
    </Sheet>
  );
}
