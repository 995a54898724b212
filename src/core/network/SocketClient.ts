import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { useSessionStore } from '../session';
import { apiClient, refreshSession, REQUEST_TIMEOUT_MS } from './apiClient';

export const HEARTBEAT_INTERVAL_MS = 25_000;
const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const CLOSE_CODE_TOKEN_REJECTED = 4401;

interface Frame {
  type: string;
}

interface SocketState {
  /** Differs for each connection, so an effect that depends on it runs again after a reconnect. */
  connectionId: number | null;
  /** Connections that failed since the server last answered. */
  failureCount: number;
}

export const useSocketState = create<SocketState>(() => ({ connectionId: null, failureCount: 0 }));

/** Exponential, with jitter so that a restarted server does not meet every client at once. */
export function getBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

const getAccessToken = (): string | undefined =>
  useSessionStore.getState().credentials?.accessToken;

const getSocketUrl = (): string =>
  (apiClient.defaults.baseURL ?? '').replace(/^http/, 'ws').replace(/\/api\/v1$/, '/ws');

/** Keeps one connection open while the app is online and in the foreground. */
export class SocketClient<OutgoingFrame extends Frame, IncomingFrame extends Frame> {
  private readonly listeners = new Set<(frame: IncomingFrame) => void>();
  private socket: WebSocket | null = null;
  private connectionCount = 0;
  private isStarted = false;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private responseTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the function that stops the client. */
  start(): () => void {
    const unsubscribers = [
      onlineManager.subscribe(() => this.reconnect()),
      focusManager.subscribe(() => this.reconnect()),
      useSessionStore.subscribe((session, previous) => {
        if (session.credentials?.userId !== previous.credentials?.userId) this.reconnect();
      }),
    ];
    this.isStarted = true;
    this.reconnect();
    return () => {
      this.isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.disconnect();
    };
  }

  /** Replaces the connection at once, without backoff. */
  reconnect(): void {
    this.disconnect();
    useSocketState.setState({ failureCount: 0 });
    this.connect();
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: (frame: IncomingFrame) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Drops the frame while disconnected. Callers send again when `connectionId` changes. */
  send(frame: OutgoingFrame | { type: 'ping' }): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  /** Sends a frame that the server answers, and replaces the connection if it stays silent. */
  sendRequest(frame: OutgoingFrame | { type: 'ping' }): void {
    this.send(frame);
    if (this.socket) this.expectResponse();
  }

  private connect(): void {
    if (!this.isStarted || !onlineManager.isOnline() || !focusManager.isFocused()) return;
    const accessToken = getAccessToken();
    const socket = new WebSocket(getSocketUrl(), accessToken ? ['bearer', accessToken] : []);
    socket.onopen = () => {
      this.recordActivity();
      useSocketState.setState({ connectionId: ++this.connectionCount });
    };
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data) as IncomingFrame);
    socket.onclose = (event) => {
      const needsRefresh =
        event.code === CLOSE_CODE_TOKEN_REJECTED && accessToken === getAccessToken();
      // If the refresh fails, the next connection is rejected too, and refreshes again.
      if (needsRefresh) refreshSession().catch(() => undefined);
      this.scheduleReconnect();
    };
    this.socket = socket;
    this.expectResponse();
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.clearLivenessTimers();
    const { socket } = this;
    if (socket) {
      socket.onmessage = socket.onclose = null;
      // Android ignores close() during the handshake, and opens the connection regardless.
      socket.onopen = () => socket.close();
      socket.close();
      this.socket = null;
    }
    useSocketState.setState({ connectionId: null });
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const { failureCount } = useSocketState.getState();
    useSocketState.setState({ failureCount: failureCount + 1 });
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffMs(failureCount));
  }

  private handleFrame(frame: IncomingFrame): void {
    this.recordActivity();
    // The server accepts a handshake before it rejects the token, so opening proves nothing.
    if (frame.type !== 'error') useSocketState.setState({ failureCount: 0 });
    this.listeners.forEach((listener) => listener(frame));
  }

  private recordActivity(): void {
    this.clearLivenessTimers();
    this.heartbeatTimer = setTimeout(
      () => this.sendRequest({ type: 'ping' }),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  private expectResponse(): void {
    this.responseTimer ??= setTimeout(() => this.scheduleReconnect(), REQUEST_TIMEOUT_MS);
  }

  private clearLivenessTimers(): void {
    clearTimeout(this.heartbeatTimer);
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }
}
