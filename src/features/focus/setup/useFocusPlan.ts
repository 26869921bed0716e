import { useMemo, useState } from 'react';

import { openPaywall } from '@/components/paywallNavigation';
import { getAvailableLength, getLatestPlan, isLengthLocked } from '@/domain/focus/plan';
import type { FocusLengthMin, FocusPlan } from '@/domain/focus/records';
import { useSessionStore } from '@/state/StoresContext';

interface FocusPlanForm {
  plan: FocusPlan;
  updatePlan: (changes: Partial<FocusPlan>) => void;
  /** Opens the paywall for a locked length, which becomes selected after a purchase. */
  selectLength: (plannedMin: FocusLengthMin) => void;
}

/** Holds the setup form, which starts from the plan of the latest focus session. */
export function useFocusPlan(hasPro: boolean): FocusPlanForm {
  const sessions = useSessionStore((state) => state.sessions);
  const latestPlan = useMemo(() => getLatestPlan(sessions), [sessions]);
  const [edits, setEdits] = useState<Partial<FocusPlan>>({});
  const [lockedMin, setLockedMin] = useState<FocusLengthMin | null>(null);

  function updatePlan(changes: Partial<FocusPlan>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function selectLength(plannedMin: FocusLengthMin): void {
    if (isLengthLocked(plannedMin, hasPro)) {
      setLockedMin(plannedMin);
      openPaywall();
    } else {
      setLockedMin(null);
      updatePlan({ plannedMin });
    }
  }

  const editedPlan = { ...latestPlan, ...edits };
  const plannedMin =
    hasPro && lockedMin !== null ? lockedMin : getAvailableLength(editedPlan.plannedMin, hasPro);
  return { plan: { ...editedPlan, plannedMin }, updatePlan, selectLength };
}
