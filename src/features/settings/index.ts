import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Profile: { screen: ProfileEditorScreen, linking: 'settings/profile' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
};
