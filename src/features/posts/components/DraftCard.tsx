import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, requestConfirmation, Touchable } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useNow } from '@/core/useNow';
import { formatAge } from '@/i18n';
import { useAdapters } from '@/platform';
import { discardDraft, type PostDraft } from '@/services/drafts';

import { PostTypeTile } from './PostTypeTile';

const DRAFT_APPEARANCE = { icon: PencilLine, fill: 'control', content: 'textMuted' } as const;

export function DraftCard({ draft }: { draft: PostDraft }) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const { photoPicker } = useAdapters();
  const now = useNow();
  const { kind, title, text } = draft.values;

  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('myPosts.discardTitle'),
      message: t('myPosts.discardMessage'),
      confirmLabel: t('myPosts.discard'),
    });
    if (isConfirmed) await discardDraft(draft.id, photoPicker);
  };
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Compose', { draftId: draft.id })}
        style={styles.content}
      >
        <PostTypeTile appearance={DRAFT_APPEARANCE} />
        <View style={styles.texts}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {(kind === 'event' && title.trim()) || text.trim() || t('myPosts.untitledDraft')}
          </AppText>
          <AppText variant="meta" color={draft.submission ? 'warning' : 'textMuted'}>
            {draft.submission
              ? t('myPosts.unfinishedDraft')
              : t('myPosts.draft', { age: formatAge(draft.updatedAt, now) })}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t('myPosts.discardDraft')}
        onPress={confirmDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
