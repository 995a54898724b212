import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePositionReader } from '@/features/location';

import type { DraftForm } from './useDraftForm';

interface DevicePoint {
  isLocating: boolean;
  waitForPosition: () => Promise<void>;
}

/** Starts a post that has no point at the device's position, unless that position is coarse. */
export function useDevicePoint(form: DraftForm): DevicePoint {
  const readPosition = usePositionReader();
  const [isLocating, setIsLocating] = useState(!form.values.point);
  const pendingRead = useRef(Promise.resolve());

  const startReading = useEffectEvent(() => {
    if (form.values.point) return;
    pendingRead.current = readPosition().then((reading) => {
      // The user may have chosen a point in the meantime.
      if (reading && !reading.isCoarse && !form.getValues('point')) {
        form.update({ point: reading.point });
      }
      setIsLocating(false);
    });
  });
  useEffect(() => startReading(), []);

  return { isLocating, waitForPosition: () => pendingRead.current };
}
