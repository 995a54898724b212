import { useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldError, ListRow, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { CirclePickerSheet } from '@/features/circles';
import { PointPickerModal } from '@/features/location';
import { circlesQuery } from '@/services/circles';

import type { Composer } from '../hooks/useComposer';
import { APPROXIMATE_RADIUS_METERS } from '../postLimits';
import { LocationModeCards } from './LocationModeCards';
import { LocationSection } from './LocationSection';
import { PublicationPreview } from './PublicationPreview';

/** Where the post goes, under which name, and for whom. None of it can be edited later. */
export function PlacementFields({ composer }: { composer: Composer }) {
  const { t } = useTranslation('compose');
  const { form, publication, isLocating, isPickingPoint, setIsPickingPoint } = composer;
  const { values, update, getError } = form;
  const { business, point } = publication;
  const [isPickingCircle, setIsPickingCircle] = useState(false);

  const { data: circles } = useQuery({ ...circlesQuery, enabled: values.circleId !== null });
  const circle = circles?.find(({ id }) => id === values.circleId);
  const circleName = values.circleId && (circle?.name ?? t('audience.unknownCircle'));

  const describePoint = () => {
    if (business && publication.isAtBusinessAddress) return business.address;
    if (values.pointSource === 'map') return values.placeName ?? t('location.map');
    if (point) return t(composer.hasSavedPoint ? 'location.saved' : 'location.device');
    return t(isLocating ? 'location.locating' : 'location.missing');
  };
  const isPointFixed = !!business && values.kind === 'balloon';

  return (
    <>
      {!business && (
        <LocationSection pointDescription={describePoint()} onMove={() => setIsPickingPoint(true)}>
          <LocationModeCards form={form} />
        </LocationSection>
      )}
      {!point && !isLocating && (
        <Notice
          icon={MapPinOff}
          tone="accent"
          message={t('location.unavailable')}
          action={{ label: t('location.choose'), onPress: () => setIsPickingPoint(true) }}
        />
      )}
      <RowGroup muted>
        {business && (
          <ListRow
            icon={MapPin}
            label={t('location.title')}
            description={describePoint()}
            onPress={isPointFixed ? undefined : () => setIsPickingPoint(true)}
          />
        )}
        {publication.canBeAnonymous && (
          <SwitchRow
            icon={EyeOff}
            label={t('anonymous.label')}
            value={values.anonymous}
            onValueChange={(anonymous) =>
              update({ anonymous, ...(anonymous && { locMode: 'approx' }) })
            }
          />
        )}
        <ListRow
          icon={circleName ? Lock : Globe}
          label={t('audience.label')}
          value={circleName ?? t('audience.everyone')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickingCircle(true);
          }}
        />
      </RowGroup>
      <FieldError message={getError('circleId') ?? getError('placeName')} />
      <PublicationPreview values={values} publication={publication} circleName={circleName} />

      <PointPickerModal
        visible={isPickingPoint}
        title={t('location.pickerTitle')}
        initialPoint={point ?? circle}
        radiusMeters={publication.locMode === 'approx' ? APPROXIMATE_RADIUS_METERS : undefined}
        boundary={circle && { center: circle, radiusMeters: circle.radiusKm * 1000 }}
        onConfirm={({ lat, lng }, placeName) => {
          update({ point: { lat, lng }, placeName, pointSource: 'map' });
          setIsPickingPoint(false);
        }}
        onClose={() => setIsPickingPoint(false)}
      />
      <CirclePickerSheet
        visible={isPickingCircle}
        circleId={values.circleId}
        onSelect={(selectedCircle) => update({ circleId: selectedCircle?.id ?? null })}
        onClose={() => setIsPickingCircle(false)}
      />
    </>
  );
}
