export * from './apiClient';
export * from './connectivity';
export * from './queryClient';
export { queryPersistOptions } from './queryPersistence';
export { hasErrorCode, RequestError } from './RequestError';
export { SocketClient, useSocketState } from './SocketClient';
export { uploadForm } from './uploadForm';
