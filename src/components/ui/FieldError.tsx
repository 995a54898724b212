import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <AppText variant="meta" color="danger" role="alert">
      {message}
    </AppText>
  );
}
