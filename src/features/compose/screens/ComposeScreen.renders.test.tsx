import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderCompose } from '@test/composeScreen';
import { listRenderedTexts } from '@test/listRenderedTexts';

const SAVE_LABEL = 'Saved';

async function enterTextAndSave(label, text) {
  enterText(label, text);
  await screen.findByText(SAVE_LABEL);
}

it('re-renders only the counter and the save label on a keystroke', async () => {
  await renderCompose();
  await enterTextAndSave('Message', 'Hell');

  const texts = await listRenderedTexts(() => enterTextAndSave('Message', 'Hello'));

  expect(texts).toEqual([SAVE_LABEL, '5/500']);
});

it("re-renders no other field on a keystroke in an event's title", async () => {
  await renderCompose();
  await pressControl('radio', 'Event');
  await enterTextAndSave('Title', 'Fai');

  const texts = await listRenderedTexts(() => enterTextAndSave('Title', 'Fair'));

  expect(texts).toEqual([SAVE_LABEL, 'Title']);
});
