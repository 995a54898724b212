import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type GuestRadiusState = {
  /** Null until the guest sets a radius, so that sign-in leaves the account's radius unchanged. */
  radiusKm: number | null;
  setRadiusKm: (radiusKm: number) => void;
  clearRadius: () => void;
};

export const useGuestRadiusStore = create<GuestRadiusState>()(
  persist(
    (set) => ({
      radiusKm: null,
      setRadiusKm: (radiusKm) => set({ radiusKm }),
      clearRadius: () => set({ radiusKm: null }),
    }),
    { name: 'guest-radius', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
