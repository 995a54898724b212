import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, Screen, ScreenHeader } from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { useSessionUserId } from '@/core/session';
import { GuestPrompt, useViewer, useViewerQuery } from '@/features/auth';
import { findDraft, useAreDraftsRestored } from '@/services/drafts';

import { ComposeForm } from '../components/ComposeForm';
import { DraftSaveLabel } from '../components/DraftSaveLabel';
import { InterruptedPublication } from '../components/InterruptedPublication';
import { createDraftValues } from '../draftValues';
import { useComposer } from '../hooks/useComposer';

type ComposeParams = NonNullable<StackRoutes['Compose']>;

export function ComposeScreen({ route: { params } }: StaticScreenProps<StackRoutes['Compose']>) {
  const { t } = useTranslation('compose');
  const isMember = useSessionUserId() !== null;
  const areDraftsRestored = useAreDraftsRestored();
  const viewerQuery = useViewerQuery();

  if (!isMember) {
    return (
      <ComposeLayout>
        <GuestPrompt title={t('guest.title')} message={t('guest.message')} />
      </ComposeLayout>
    );
  }
  // The account's privacy defaults are worth one attempt. Without them a draft can still be written.
  if (!areDraftsRestored || (viewerQuery.isLoading && !viewerQuery.isFetched)) {
    return (
      <ComposeLayout>
        <ListSkeleton rowCount={3} />
      </ComposeLayout>
    );
  }
  return <DraftEditor key={params?.draftId} {...params} />;
}

function DraftEditor({ draftId, kind = 'balloon', circleId, asBusiness = false }: ComposeParams) {
  const viewer = useViewer();
  const [draft] = useState(
    () =>
      findDraft(draftId) ?? {
        id: randomUUID(),
        values: createDraftValues({
          kind,
          asBusiness,
          circleId: circleId ?? null,
          anonymous: viewer?.defaultAnonymous ?? false,
          locMode: !viewer || viewer.defaultAnonymous ? 'approx' : viewer.defaultLocMode,
        }),
      },
  );
  const composer = useComposer(draft.id, draft.values);
  const { interruptedDraft } = composer.publisher;
  return (
    <ComposeLayout trailing={<DraftSaveLabel composer={composer} />}>
      {interruptedDraft ? (
        <InterruptedPublication composer={composer} draft={interruptedDraft} />
      ) : (
        <ComposeForm composer={composer} />
      )}
    </ComposeLayout>
  );
}

function ComposeLayout({ trailing, children }: { trailing?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('compose');
  return (
    <Screen background="surface">
      <ScreenHeader title={t('title')} dismissIcon="close" trailing={trailing} />
      {children}
    </Screen>
  );
}
