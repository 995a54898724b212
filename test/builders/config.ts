import type { ApiSchemas } from '@/services/types';

export function buildConfig(
  overrides: Partial<ApiSchemas['ClientConfig']> = {},
): ApiSchemas['ClientConfig'] {
  return {
    directMessagesEnabled: true,
    ideasEnabled: true,
    termsUrl: 'https://hereabouts.example/terms',
    privacyUrl: 'https://hereabouts.example/privacy',
    contactEmail: 'hello@hereabouts.example',
    limits: {
      postsPerHour: 10,
      messagesPerMinute: 60,
      ideasPerHour: 30,
      maxCircleMembers: 1000,
      maxPhotoBytes: 20_000_000,
    },
    ...overrides,
  };
}
