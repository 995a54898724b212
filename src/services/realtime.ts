import { useEffect, useEffectEvent } from 'react';

import { SocketClient, useSocketState } from '@/core/network';

import type { ApiSchemas } from './types';

type ClientFrame = ApiSchemas[
  'JoinFrame' | 'LeaveFrame' | 'MessageSendFrame' | 'AreaSubscribeFrame'];

type ServerFrame = ApiSchemas[
  | 'JoinedFrame'
  | 'MessageNewFrame'
  | 'MessageHiddenFrame'
  | 'ThreadChangedFrame'
  | 'AreaChangedFrame'
  | 'NotificationNewFrame'
  | 'ErrorFrame'];

type FrameOfType<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;

export const realtimeSocket = new SocketClient<ClientFrame, ServerFrame>();

/** Returns null while disconnected, and a new number for each connection. */
export function useConnectionId(): number | null {
  return useSocketState((state) => state.connectionId);
}

export function useServerFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOfType<Type>) => void,
): void {
  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    if (frame.type === type) listener(frame as FrameOfType<Type>);
  });
  useEffect(() => realtimeSocket.addListener((frame) => handleFrame(frame)), []);
}
