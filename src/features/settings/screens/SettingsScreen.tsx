import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody, ScreenHeader } from '@/components/ui';
import { useSessionUserId } from '@/core/session';

import { AboutGroup } from '../components/AboutGroup';
import { GuestCard } from '../components/AccountCard';
import { MemberSettings, MemberSettingsSkeleton } from '../components/MemberSettings';
import { SessionGroup } from '../components/SessionGroup';
import { ViewerGate } from '../components/ViewerGate';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const isMember = useSessionUserId() !== null;
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenBody>
        {isMember ? (
          <ViewerGate skeleton={<MemberSettingsSkeleton />}>
            {(viewer) => <MemberSettings viewer={viewer} />}
          </ViewerGate>
        ) : (
          <GuestCard />
        )}
        <AboutGroup />
        {/* Outside the gate, so that signing out works when the account fails to load. */}
        {isMember && <SessionGroup />}
      </ScreenBody>
    </Screen>
  );
}
