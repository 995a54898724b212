import { BlockListScreen } from './screens/BlockListScreen';

export { ReportOfferHost } from './components/ReportOfferHost';
export { ReportSheet } from './components/ReportSheet';
export { useBlockAction } from './hooks/useBlockAction';

export const moderationScreens = {
  BlockList: { screen: BlockListScreen, linking: 'settings/blocked' },
};
