import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, ScreenBody } from '@/components/ui';
import { useOwnBusiness } from '@/features/business';

import type { Composer } from '../hooks/useComposer';
import { AlertTypeGrid } from './AlertTypeGrid';
import { BusinessFields } from './BusinessFields';
import { ContentFields } from './ContentFields';
import { FieldStack } from './FieldStack';
import { KindSelector } from './KindSelector';
import { PlacementFields } from './PlacementFields';
import { SubmitFooter } from './SubmitFooter';
import { UnfinishedDraftNotice } from './UnfinishedDraftNotice';

export function ComposeForm({ composer }: { composer: Composer }) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const { business, query: businessQuery } = useOwnBusiness();
  const { form, photoEditor, publisher, publication, isBusy } = composer;
  const isAlert = form.values.kind === 'alert';
  const { hasContent } = form;
  const offersBusiness = !isAlert && businessQuery.data === null;

  const footer = (
    <SubmitFooter
      label={t(publication.publishAt ? 'schedule' : 'publish')}
      offlineMessage={t('offline')}
      error={publisher.error}
      hasFieldErrors={form.hasErrors}
      progress={publisher.progress}
      isBusy={isBusy}
      disabled={photoEditor.isPicking || (form.values.asBusiness && businessQuery.isLoading)}
      onSubmit={composer.submit}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <FieldStack isLocked={isBusy}>
        <KindSelector form={form} />
        {!hasContent && !isAlert && <UnfinishedDraftNotice currentDraftId={composer.draftId} />}
        {isAlert && <AlertTypeGrid form={form} />}
        <ContentFields
          form={form}
          photoEditor={photoEditor}
          isAnonymous={publication.anonymous}
          isBusinessPost={publication.business !== null}
        />
        {business && !isAlert && (
          <BusinessFields composer={composer} businessName={business.name} />
        )}
        <PlacementFields composer={composer} />
        {(offersBusiness || hasContent) && (
          <RowGroup muted>
            {offersBusiness && (
              <ListRow
                icon={Store}
                label={t('business.activate')}
                value={t('business.activateValue')}
                onPress={() => navigation.navigate('BusinessEditor')}
              />
            )}
            {hasContent && (
              <ListRow
                destructive
                icon={Trash}
                label={t('draft.discard')}
                trailing={null}
                onPress={() => void composer.confirmDiscard(t('draft.discardMessage'))}
              />
            )}
          </RowGroup>
        )}
      </FieldStack>
    </ScreenBody>
  );
}
