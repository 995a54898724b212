import { Fragment } from 'react';
import { TextInput } from 'react-native';

import type { Adapters, DateTimeFieldProps } from '@/platform';

import { FakeMapSurface } from './FakeMapSurface';

export const DEVICE_POSITION = { lat: 48.2, lng: 11.3 };

/** Change it with `fireEvent.changeText(field, isoString)`. */
function FakeDateTimeField({ label, value, onChange }: DateTimeFieldProps) {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

/** Every method is a Jest mock, and every permission is granted. */
export function createFakeAdapters() {
  let storedToken: string | null = null;
  let photoCount = 0;
  const createPhoto = () => ({
    uri: `file:///photo-${++photoCount}.jpg`,
    width: 1600,
    height: 1200,
  });

  const adapters: Adapters = {
    MapSurface: FakeMapSurface,
    DateTimeField: FakeDateTimeField,
    tokenStorage: {
      read: jest.fn(async () => storedToken),
      write: jest.fn(async (value) => void (storedToken = value)),
      clear: jest.fn(async () => void (storedToken = null)),
    },
    authBrowser: {
      getRedirectUrl: jest.fn(() => 'hereabouts://auth'),
      openConsentPage: jest.fn(async () => 'hereabouts://auth?code=test-code'),
    },
    location: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      readPosition: jest.fn(async () => ({ ...DEVICE_POSITION, isCoarse: false })),
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'picked' as const, photos: [createPhoto()] })),
      downloadPhoto: jest.fn(async () => createPhoto()),
      getPhotoUri: jest.fn((photo) => photo.uri),
      removePhoto: jest.fn(async () => {}),
      appendPhoto: jest.fn(async (form, fieldName, photo) => form.append(fieldName, photo.uri)),
    },
    calendar: { addEntry: jest.fn(async () => 'added') },
    toast: { show: jest.fn(), Host: Fragment },
  };
  return jest.mocked(adapters);
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function denyLocation({ location }: FakeAdapters) {
  location.getPermissionStatus.mockResolvedValue('denied');
  location.requestPermission.mockResolvedValue('denied');
  location.readPosition.mockResolvedValue(null);
}
