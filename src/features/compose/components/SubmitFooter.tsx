import { millisecondsInSecond } from 'date-fns/constants';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Notice } from '@/components/ui';
import { RequestError, useIsOnline } from '@/core/network';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { describeError, describeErrorCode, formatDuration } from '@/i18n';

import type { UploadProgress } from '../postSubmission';

interface SubmitFooterProps {
  label: string;
  offlineMessage: string;
  error: Error | null;
  hasFieldErrors?: boolean;
  progress: UploadProgress | null;
  isBusy: boolean;
  disabled?: boolean;
  onSubmit: () => void;
}

function SubmitNotice({ offlineMessage, error, hasFieldErrors }: SubmitFooterProps) {
  const { t } = useTranslation('compose');
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon={WifiOff} message={offlineMessage} />;
  // The field itself may be scrolled out of view.
  if (hasFieldErrors) {
    return (
      <Notice icon={CircleAlert} tone="danger" message={describeErrorCode('validation_failed')} />
    );
  }
  if (!error) return null;
  if (error instanceof RequestError && error.code === 'rate_limited' && error.retryAfterSeconds) {
    const wait = formatDuration(error.retryAfterSeconds * millisecondsInSecond);
    return <Notice icon={Hourglass} tone="warning" message={t('hourlyLimit', { wait })} />;
  }
  return <Notice icon={CircleAlert} tone="danger" message={describeError(error)} />;
}

function UploadProgressBar({ photoNumber, photoCount, fraction }: UploadProgress) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const label = t('photos.uploading', { number: photoNumber, total: photoCount });
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="meta" color="textMuted">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function SubmitFooter(props: SubmitFooterProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {props.progress ? <UploadProgressBar {...props.progress} /> : <SubmitNotice {...props} />}
      <Button
        label={props.label}
        loading={props.isBusy}
        disabled={!isOnline || props.disabled}
        onPress={props.onSubmit}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  track: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.control },
  fill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.brand },
}));
