import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryFallback, RadioRow, RowGroup, Sheet } from '@/components/ui';
import { circlesQuery, type Circle } from '@/services/circles';

import { summarizeCircle } from '../circleText';

interface CirclePickerSheetProps {
  visible: boolean;
  /** Null selects the public. */
  circleId: string | null;
  /** The sheet closes itself afterwards. */
  onSelect: (circle: Circle | null) => void;
  onClose: () => void;
}

/** Chooses a post's audience: the public or one of the viewer's circles. */
export function CirclePickerSheet({
  visible,
  circleId,
  onSelect,
  onClose,
}: CirclePickerSheetProps) {
  const { t } = useTranslation('circles');
  const query = useQuery({ ...circlesQuery, enabled: visible });
  const selectCircle = (circle: Circle | null) => {
    onSelect(circle);
    onClose();
  };
  return (
    <Sheet visible={visible} title={t('picker.title')} onClose={onClose}>
      <RowGroup muted footer={query.data?.length === 0 ? t('picker.noCircles') : undefined}>
        <RadioRow
          icon={Globe}
          label={t('picker.everyone')}
          description={t('picker.everyoneDescription')}
          selected={circleId === null}
          onSelect={() => selectCircle(null)}
        />
        {query.data?.map((circle) => (
          <RadioRow
            key={circle.id}
            icon={Lock}
            label={circle.name}
            description={summarizeCircle(circle)}
            selected={circle.id === circleId}
            onSelect={() => selectCircle(circle)}
          />
        ))}
      </RowGroup>
      {!query.data && <QueryFallback query={query} skeleton={<ListSkeleton rowCount={1} />} />}
    </Sheet>
  );
}
