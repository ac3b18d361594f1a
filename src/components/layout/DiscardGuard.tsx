import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardGuardProps {
  title: string;
  message: string;
  hasChanges: boolean;
  isSaving: boolean;
  /** Closes the screen. */
  isSaved: boolean;
  onDiscard?: () => void;
}

/** Asks before a form's screen closes with unsaved changes, by any button or gesture. */
export function DiscardGuard({
  title,
  message,
  hasChanges,
  isSaving,
  isSaved,
  onDiscard,
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setPreventedAction(data.action));
  // An effect, because removal stays prevented until the render in which `isSaved` is true.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!preventedAction) return null;
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      variant="negative"
      disabled={isSaving}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(preventedAction);
      }}
      onClose={() => setPreventedAction(null)}
    />
  );
}
