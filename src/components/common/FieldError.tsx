import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <Row role="alert" align="flex-start" accessible>
      <Icon name="alert-circle" color="negative" size={17} />
      <Text variant="caption" color="negative" grow>
        {message}
      </Text>
    </Row>
  );
}
