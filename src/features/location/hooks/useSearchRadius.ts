import { useGuestRadiusStore } from '@/core/guestRadius';
import { useSessionUserId } from '@/core/session';
import { useUpdateViewer, useViewer } from '@/features/auth';

export const MIN_RADIUS_KM = 0.5;
export const MAX_RADIUS_KM = 10;
const DEFAULT_RADIUS_KM = 2;

/** A guest's radius is stored on the device, and a member's in the account. */
export function useRadiusKm(): number {
  const guestRadiusKm = useGuestRadiusStore((state) => state.radiusKm);
  return useViewer()?.radiusKm ?? guestRadiusKm ?? DEFAULT_RADIUS_KM;
}

export function useSearchRadius(): { radiusKm: number; setRadiusKm: (radiusKm: number) => void } {
  const isMember = useSessionUserId() !== null;
  const setGuestRadiusKm = useGuestRadiusStore((state) => state.setRadiusKm);
  const { mutate: updateViewer } = useUpdateViewer();
  return {
    radiusKm: useRadiusKm(),
    setRadiusKm: isMember ? (radiusKm) => updateViewer({ radiusKm }) : setGuestRadiusKm,
  };
}
