import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { buildMe } from '@test/builders/account';
import { renderScreen } from '@test/renderScreen';

import { useMemberAction } from './useMemberAction';

const action = jest.fn();

function ActionScreen() {
  const asMember = useMemberAction();
  return <Button label="Heart" onPress={asMember(action)} />;
}

it('runs the action for a member', async () => {
  await renderScreen(ActionScreen, { viewer: buildMe() });

  fireEvent.press(screen.getByRole('button', { name: 'Heart' }));

  expect(action).toHaveBeenCalledTimes(1);
});

it('sends a guest to Sign-in instead', async () => {
  const { navigation } = await renderScreen(ActionScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Heart' }));

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  expect(action).not.toHaveBeenCalled();
});
