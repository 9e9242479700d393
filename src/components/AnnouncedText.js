import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A string that a screen reader says as it appears or changes. For mere news, role="status". */
export function AnnouncedText({ children, ...props }) {
  useAnnouncement(children);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
