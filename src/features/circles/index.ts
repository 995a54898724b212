import { CircleDetailScreen } from './screens/CircleDetailScreen';
import { CircleMembersScreen } from './screens/CircleMembersScreen';
import { CreateCircleScreen } from './screens/CreateCircleScreen';
import { EditCircleScreen } from './screens/EditCircleScreen';
import { JoinCircleScreen } from './screens/JoinCircleScreen';

export { CirclePickerSheet } from './components/CirclePickerSheet';
export { CirclesTabScreen } from './screens/CirclesTabScreen';

const options = { animation: 'slide_from_bottom' } as const;

export const circlesScreens = {
  CreateCircle: { screen: CreateCircleScreen, linking: 'circles/new', options },
  JoinCircle: { screen: JoinCircleScreen, linking: 'join/:inviteCode?', options },
  CircleDetail: { screen: CircleDetailScreen, linking: 'circles/:circleId' },
  CircleMembers: { screen: CircleMembersScreen, linking: 'circles/:circleId/members' },
  EditCircle: { screen: EditCircleScreen, linking: 'circles/:circleId/edit', options },
};
