import LocateOff from 'lucide-react-native/icons/locate-off';
import Locate from 'lucide-react-native/icons/locate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice, useOpenSystemSettings } from '@/components/ui';

import { useViewerArea } from '../hooks/useViewerArea';
import { AreaOptions } from './AreaOptions';
import { PlaceSearchOverlay } from './PlaceSearchOverlay';

interface LocationNoticeProps {
  tone?: 'elevated' | 'neutral';
  style?: StyleProp<ViewStyle>;
}

/** Explains a centre that is not the viewer's precise position. Otherwise renders nothing. */
export function LocationNotice({ tone = 'elevated', style }: LocationNoticeProps) {
  const { t } = useTranslation(['location', 'common']);
  const { status, placeName } = useViewerArea();
  const openSystemSettings = useOpenSystemSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  const closeChooser = (): void => setIsChoosing(false);

  return (
    <>
      {status === 'coarse' && (
        <Notice
          icon={Locate}
          tone={tone}
          style={style}
          message={t('notice.coarse')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
      {(status === 'unasked' || status === 'denied' || status === 'unavailable') && (
        <Notice
          icon={LocateOff}
          tone={tone}
          style={style}
          message={t(status === 'unavailable' ? 'notice.unavailable' : 'notice.off', {
            area: placeName ?? t('notice.lastArea'),
          })}
          action={{ label: t('notice.change'), onPress: () => setIsChoosing(true) }}
        />
      )}
      {isChoosing && (
        <PlaceSearchOverlay onClose={closeChooser}>
          <AreaOptions onDone={closeChooser} />
        </PlaceSearchOverlay>
      )}
    </>
  );
}
