import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
  StateView,
} from '@/components/ui';
import { hasErrorCode } from '@/core/network';
import type { StackRoutes } from '@/core/routes';
import { postQuery } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { ContentFields } from '../components/ContentFields';
import { DurationRow } from '../components/DurationRow';
import { FieldStack } from '../components/FieldStack';
import { PublishTimeRow } from '../components/PublishTimeRow';
import { SubmitFooter } from '../components/SubmitFooter';
import { usePostEditor } from '../hooks/usePostEditor';

type Post = ApiSchemas['Post'];

const isEditable = (post: Post): boolean =>
  post.isOwner && (post.status === 'active' || post.status === 'scheduled');

export function EditPostScreen({ route }: StaticScreenProps<StackRoutes['EditPost']>) {
  const { t } = useTranslation('compose');
  const query = useQuery(postQuery(route.params.postId));
  // The form keeps the first copy, so that a refetch cannot take away what the user has typed.
  const [post, setPost] = useState(query.data);
  if (!post && query.data) setPost(query.data);

  const renderContent = () => {
    if (post && isEditable(post)) return <EditPostForm post={post} />;
    if (post || hasErrorCode(query.error, 'not_found')) return <NotEditableState />;
    return <QueryFallback query={query} />;
  };

  return (
    <Screen background="surface">
      <ScreenHeader title={t('edit.title')} dismissIcon="close" />
      {renderContent()}
    </Screen>
  );
}

function NotEditableState() {
  const { t } = useTranslation(['compose', 'common']);
  const navigation = useNavigation();
  return (
    <StateView
      icon={PencilOff}
      title={t('edit.unavailableTitle')}
      message={t('edit.unavailableMessage')}
      action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
    />
  );
}

function EditPostForm({ post }: { post: Post }) {
  const { t } = useTranslation('compose');
  const { form, photoEditor, progress, error, isBusy, submit } = usePostEditor(post);
  const { publishAt } = form.values;

  const footer = (
    <SubmitFooter
      label={t('edit.save')}
      offlineMessage={t('edit.offline')}
      error={error}
      hasFieldErrors={form.hasErrors}
      progress={progress}
      isBusy={isBusy}
      disabled={!form.isDirty || photoEditor.isPicking}
      onSubmit={submit}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <FieldStack isLocked={isBusy}>
        <ContentFields
          form={form}
          photoEditor={photoEditor}
          isAnonymous={post.anonymous}
          isBusinessPost={post.business !== null}
        />
        {publishAt && (
          <RowGroup muted>
            <PublishTimeRow form={form} publishAt={publishAt} />
            {post.kind === 'balloon' && <DurationRow form={form} />}
          </RowGroup>
        )}
        <AppText variant="meta" color="textMuted">
          {t('edit.fixed')}
        </AppText>
      </FieldStack>
    </ScreenBody>
  );
}
