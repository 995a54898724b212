import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { nativeToast } from './toast';

async function showToast() {
  render(
    <nativeToast.Host>
      <Text>Map</Text>
    </nativeToast.Host>,
  );
  await act(async () =>
    nativeToast.show({ tone: 'error', title: 'Not sent', message: 'Try again.' }),
  );
}

it('shows the title and the message over the app', async () => {
  await showToast();

  expect(screen.getByText('Map')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('Try again.')).toBeOnTheScreen();
});

it('announces the toast to screen readers', async () => {
  await showToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not sent. Try again.');
});
