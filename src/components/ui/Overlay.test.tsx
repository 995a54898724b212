import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Overlay, OverlayBackground } from './Overlay';

const overlay = (
  <Overlay label="Menu" onRequestClose={jest.fn()}>
    <Text>Action</Text>
  </Overlay>
);

it('is modal for VoiceOver', () => {
  render(overlay, { wrapper: PortalProvider });

  expect(screen.getByLabelText('Menu')).toHaveProp('accessibilityViewIsModal', true);
});

it('hides the screens from TalkBack', () => {
  render(<OverlayBackground>{overlay}</OverlayBackground>, { wrapper: PortalProvider });

  expect(screen.root).toHaveProp('importantForAccessibility', 'no-hide-descendants');
});
