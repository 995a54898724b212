export { AccountButton } from './components/AccountButton';
export { GuestPrompt } from './components/GuestPrompt';
export { useMemberAction } from './hooks/useMemberAction';
export { useUpdateViewer } from './hooks/useUpdateViewer';
export { useViewer, useViewerQuery } from './hooks/useViewer';

export const authScreens = {};
