import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

import { containsContactDetails } from '../contactDetails';
import type { DraftForm } from '../hooks/useDraftForm';
import type { PhotoEditor } from '../hooks/usePhotoEditor';
import { EventFields } from './EventFields';
import { PhotoStrip } from './PhotoStrip';
import { PostTextInput } from './PostTextInput';
import { BalloonTypeChips } from './TypeChips';

interface ContentFieldsProps {
  form: DraftForm;
  photoEditor: PhotoEditor;
  isAnonymous: boolean;
  isBusinessPost: boolean;
}

/** The fields that can also be edited after publishing. */
export function ContentFields({
  form,
  photoEditor,
  isAnonymous,
  isBusinessPost,
}: ContentFieldsProps) {
  const { t } = useTranslation('compose');
  const { kind } = form.values;
  const hasContactDetails = useWatch({
    control: form.control,
    name: 'text',
    compute: containsContactDetails,
  });
  return (
    <>
      {kind === 'balloon' && <BalloonTypeChips form={form} />}
      {kind === 'event' ? (
        <EventFields form={form} canRepeat={isBusinessPost} />
      ) : (
        <PostTextInput form={form} />
      )}
      {isAnonymous && hasContactDetails && (
        <Notice icon={ShieldAlert} tone="warning" message={t('anonymous.contactWarning')} />
      )}
      <PhotoStrip form={form} editor={photoEditor} />
    </>
  );
}
