import { useMutation, useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppText,
  Button,
  Notice,
  Sheet,
  Skeleton,
  SkeletonBlock,
  Touchable,
} from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { describeError } from '@/i18n';
import { generateIdeas } from '@/services/businesses';
import { configQuery } from '@/services/config';

const MAX_DRAFT_CODE_POINTS = 500;
const SKELETON_HEIGHT = 68;

interface IdeasSheetProps {
  visible: boolean;
  /** The text that the owner has written so far. */
  draft: string;
  /** The sheet closes itself first. */
  onSelect: (text: string) => void;
  onClose: () => void;
}

/** Requests three suggestions each time that it opens. */
export function IdeasSheet({ visible, draft, onSelect, onClose }: IdeasSheetProps) {
  const { t } = useTranslation('business');
  const { data: config } = useQuery(configQuery);
  return (
    <Sheet visible={visible} title={t('ideas.title')} onClose={onClose}>
      {config?.ideasEnabled === false ? (
        <Notice icon={Info} message={t('errors.ideas_not_configured')} />
      ) : (
        <IdeaOptions
          draft={[...draft.trim()].slice(0, MAX_DRAFT_CODE_POINTS).join('')}
          onSelect={(text) => {
            onClose();
            onSelect(text);
          }}
        />
      )}
    </Sheet>
  );
}

function IdeaOptions({ draft, onSelect }: Pick<IdeasSheetProps, 'draft' | 'onSelect'>) {
  const { t } = useTranslation(['business', 'common']);
  const styles = useStyles();
  const { mutate, data: ideas, error } = useMutation({ mutationFn: generateIdeas });

  useEffect(() => {
    Keyboard.dismiss();
    mutate(draft);
  }, [mutate, draft]);

  if (error) {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={describeError(error)}
        action={{ label: t('common:retry'), onPress: () => mutate(draft) }}
      />
    );
  }
  if (!ideas) {
    return (
      <Skeleton style={styles.skeleton}>
        <AppText color="textMuted">{t('ideas.loading')}</AppText>
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={radii.card} />
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={radii.card} />
        <SkeletonBlock height={SKELETON_HEIGHT} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  return (
    <>
      <AppText color="textMuted">
        {t('ideas.intro')} {!!draft && t('ideas.replacesDraft')}
      </AppText>
      {ideas.map((idea, index) => (
        <Touchable
          key={index}
          aria-label={t('ideas.option', { idea })}
          onPress={() => onSelect(idea)}
          style={styles.idea}
        >
          <AppText variant="bodyMedium">{idea}</AppText>
        </Touchable>
      ))}
      <Button
        label={t('ideas.more')}
        icon={RefreshCw}
        variant="ghost"
        compact
        onPress={() => mutate(draft)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.md },
  idea: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
