import Calendar from 'lucide-react-native/icons/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';

import { hasOwnText } from '../draftValues';
import type { DraftForm } from '../hooks/useDraftForm';

const KINDS = [
  { value: 'balloon', icon: MessageCircle },
  { value: 'alert', icon: TriangleAlert },
  { value: 'event', icon: Calendar },
] as const;

export function KindSelector({ form: { values, getValues, update } }: { form: DraftForm }) {
  const { t } = useTranslation('compose');
  return (
    <SegmentedControl
      label={t('kind.label')}
      options={KINDS.map((option) => ({ ...option, label: t(`kind.${option.value}`) }))}
      value={values.kind}
      onChange={(kind) => {
        if (kind === values.kind) return;
        update(hasOwnText(getValues()) ? { kind } : { kind, text: '', alertType: null });
      }}
    />
  );
}
