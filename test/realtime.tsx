import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { useRealtimeUpdates } from '@/features/chat';

import { FakeWebSocket } from './fakes/FakeWebSocket';

/** Adds the socket hook that the app mounts at its root. */
export function withRealtime<Props extends object>(Screen: ComponentType<Props>) {
  return function RealtimeScreen(props: Props) {
    useRealtimeUpdates();
    return <Screen {...props} />;
  };
}

export const getSocket = () => FakeWebSocket.instances.at(-1)!;

export const openSocket = () => act(async () => getSocket().open());

export const receiveFrame = (frame: object) => act(async () => getSocket().receive(frame));

export function getSentFrames(type: string) {
  return (getSocket().sentFrames as Record<string, string>[]).filter(
    (frame) => frame.type === type,
  );
}

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
