import { hasErrorCode, queryClient } from '@/core/network';
import type { PhotoPicker } from '@/platform';
import {
  cacheBusiness,
  createBusiness,
  ownBusinessQuery,
  removeLogo,
  updateBusiness,
  uploadLogo,
  type Business,
  type BusinessChanges,
  type BusinessValues,
} from '@/services/businesses';
import { invalidatePosts } from '@/services/postCache';

import { CONTACT_FIELDS, type LogoChange } from './businessForm';

async function createOrUpdateBusiness(values: BusinessValues): Promise<Business> {
  try {
    return await createBusiness(values);
  } catch (error) {
    // An earlier attempt was stored, but its response was lost.
    const storedBusiness =
      hasErrorCode(error, 'business_exists') &&
      (await queryClient.fetchQuery({ ...ownBusinessQuery, staleTime: 0 }));
    if (!storedBusiness) throw error;
    return updateBusiness(storedBusiness.id, values);
  }
}

/** A stored contact that the server's rules no longer accept must not block other changes. */
function omitUnchangedContacts(business: Business, values: BusinessValues): BusinessChanges {
  const changes = { ...values };
  for (const name of CONTACT_FIELDS) {
    if (values[name] === (business[name] ?? '')) delete changes[name];
  }
  return changes;
}

function publishChange(business: Business): void {
  cacheBusiness(business);
  // Posts and markers carry the business's name and logo.
  void invalidatePosts();
}

export async function saveProfile(
  business: Business | null,
  values: BusinessValues,
): Promise<Business> {
  const savedBusiness = await (business
    ? updateBusiness(business.id, omitUnchangedContacts(business, values))
    : createOrUpdateBusiness(values));
  publishChange(savedBusiness);
  return savedBusiness;
}

export async function saveLogo(
  business: Business,
  change: LogoChange,
  photoPicker: PhotoPicker,
): Promise<void> {
  if (change === 'remove') {
    publishChange(await removeLogo(business.id));
  } else if (change) {
    const form = new FormData();
    await photoPicker.appendPhoto(form, 'file', change);
    publishChange(await uploadLogo(business.id, form));
  }
}
