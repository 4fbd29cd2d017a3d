import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

/** Each of `actions` holds the props of a `Button`; the first is the main one. */
export function ErrorScreen({ title, message, actions }) {
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        {actions.map((action, index) => (
          <Button key={action.label} mode={index === 0 ? 'contained' : 'text'} {...action} />
        ))}
      </EmptyState>
    </Screen>
  );
}
