import { BusinessCardScreen } from './screens/BusinessCardScreen';
import { BusinessEditorScreen } from './screens/BusinessEditorScreen';
import { BusinessProScreen } from './screens/BusinessProScreen';

export { IdeasSheet } from './components/IdeasSheet';
export { ProLock } from './components/ProLock';
export { useOwnBusiness } from './hooks/useOwnBusiness';

export const businessScreens = {
  BusinessCard: { screen: BusinessCardScreen, linking: 'businesses/:businessId' },
  BusinessEditor: { screen: BusinessEditorScreen, linking: 'settings/business' },
  BusinessPro: { screen: BusinessProScreen, linking: 'settings/pro' },
};
