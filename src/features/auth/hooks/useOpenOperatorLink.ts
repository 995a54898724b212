import { useQueryClient } from '@tanstack/react-query';

import { useErrorToast, useOpenUrl } from '@/components/ui';
import { configQuery } from '@/services/config';

type OperatorLink = 'terms' | 'privacy' | 'contact';

/** Returns a function that opens the terms, privacy notice or contact address of the server. */
export function useOpenOperatorLink(): (link: OperatorLink) => void {
  const queryClient = useQueryClient();
  const openUrl = useOpenUrl();
  const showError = useErrorToast();
  return (link) => {
    // Offline and uncached, the request has to fail now instead of opening a link much later.
    queryClient
      .ensureQueryData({ ...configQuery, networkMode: 'always' })
      .then(({ termsUrl, privacyUrl, contactEmail }) => {
        openUrl({ terms: termsUrl, privacy: privacyUrl, contact: `mailto:${contactEmail}` }[link]);
      }, showError);
  };
}
