import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from '@/core/session';

/** Text that was typed and not sent, by thread id. */
export const useMessageDraftStore = create<{ drafts: Record<string, string> }>()(
  persist(() => ({ drafts: {} }), {
    name: 'hereabouts.messageDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSignOut(() => useMessageDraftStore.setState({ drafts: {} }));

export function saveMessageDraft(threadId: string, text: string): void {
  useMessageDraftStore.setState((state) => {
    const drafts = { ...state.drafts, [threadId]: text };
    if (!text) delete drafts[threadId];
    return { drafts };
  });
}
