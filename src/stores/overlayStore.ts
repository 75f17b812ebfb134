import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayStore = create(() => ({ openCount: 0 }));

function addToOpenCount(delta: number): void {
  useOverlayStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

/** Counts the calling sheet or dialog as open while `isOpen`. */
export function useOverlayRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return undefined;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [isOpen]);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStore((state) => state.openCount > 0);
}
