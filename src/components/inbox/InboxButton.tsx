import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/common';

export function InboxButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
