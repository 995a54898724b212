import type { LocationAdapter } from '@/platform';

import { readPreviewDevice, updatePreviewDevice } from '../previewDevice';

export const browserLocation: LocationAdapter = {
  getPermissionStatus: async () => readPreviewDevice().locationPermission,

  async requestPermission() {
    const { locationPermission, locationAnswer } = readPreviewDevice();
    if (locationPermission !== 'undetermined') return locationPermission;
    updatePreviewDevice({ locationPermission: locationAnswer });
    return locationAnswer;
  },

  async readPosition() {
    const { locationPermission, position, isLocationCoarse, isLocationPending } =
      readPreviewDevice();
    if (isLocationPending) return new Promise(() => {});
    return locationPermission === 'granted' && position
      ? { ...position, isCoarse: isLocationCoarse }
      : null;
  },
};
