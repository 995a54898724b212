import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { prepareViewer, SERVER_URL, type ViewerOptions } from './prepareViewer';

/** Renders the whole app on its first tab. Prefer renderScreen, which loads far fewer modules. */
export async function renderApp(options: ViewerOptions = {}) {
  const adapters = await prepareViewer(options);
  render(<App adapters={adapters} apiBaseUrl={SERVER_URL} />);
  await screen.findAllByRole('tab');
  return { adapters };
}
