import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { buildMapContent } from './builders/map';
import { buildPage } from './builders/page';
import { mockApi } from './mockApi';
import { prepareViewer, SERVER_URL, type ViewerOptions } from './prepareViewer';

/** Renders the whole app on an empty map. Prefer renderScreen, which loads far fewer modules. */
export async function renderApp(options: ViewerOptions = {}) {
  mockApi.onGet('/map').reply(200, buildMapContent());
  mockApi.onGet('/circles').reply(200, buildPage());
  const adapters = await prepareViewer(options);
  render(<App adapters={adapters} apiBaseUrl={SERVER_URL} />);
  await screen.findAllByRole('tab');
  return { adapters };
}
