import { ComposeScreen } from './screens/ComposeScreen';
import { EditPostScreen } from './screens/EditPostScreen';

const options = { animation: 'slide_from_bottom' } as const;

export const composeScreens = {
  Compose: {
    screen: ComposeScreen,
    linking: { path: 'compose', parse: { asBusiness: (value: string) => value === 'true' } },
    options,
  },
  EditPost: { screen: EditPostScreen, linking: 'posts/:postId/edit', options },
};
