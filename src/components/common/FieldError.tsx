import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="polite" align="flex-start" accessible>
      <Icon name="alert-circle" color="negative" size={17} />
      <Text variant="caption" color="negative" grow>
        {message}
      </Text>
    </Row>
  );
}
