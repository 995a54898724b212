import type { Business } from '@/services/businesses';

export const PRO_UNTIL = '2099-01-15T12:00:00Z';

export const CLOSED_HOURS: Business['hours'] = {
  monday: [],
  tuesday: [],
  wednesday: [],
  thursday: [],
  friday: [],
  saturday: [],
  sunday: [],
};

/** A business with no optional details, as another user sees it. */
export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    name: 'Corner Bakery',
    logoUrl: null,
    address: '12 Market Street',
    lat: 48.204,
    lng: 11.3,
    countryCode: 'DE',
    timeZone: 'Europe/Berlin',
    hours: CLOSED_HOURS,
    openStatus: null,
    whatsapp: null,
    phone: null,
    facebook: null,
    instagram: null,
    tiktok: null,
    website: null,
    heartsCount: 0,
    hasHeart: false,
    isOwner: false,
    isHidden: false,
    differentiator: null,
    proUntil: null,
    ...overrides,
  };
}

/** The body of `GET /me/business`. Pass `{ proUntil: PRO_UNTIL }` for Pro. */
export function buildOwnBusiness(overrides: Partial<Business> = {}) {
  return { business: buildBusiness({ isOwner: true, ...overrides }) };
}
