import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '@/api/posts';
import { Button, CardList, IconButton, MenuRow, type TouchableProps } from '@/components/common';
import { Sheet } from '@/components/layout';
import { BlockSheet } from '@/components/relationships/BlockSheet';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { playSelectionHaptic } from '@/services/haptics';

import { DeletePostSheet } from './DeletePostSheet';
import { ReportSheet } from './ReportSheet';

type SheetName = 'actions' | 'delete' | 'report' | 'block';

interface PostMenuControls {
  menu: ReactNode;
  openMenu: () => void;
  /** Asks to delete the user's own post, and opens the menu of any other. */
  handleLongPress: () => void;
}

export function usePostMenu(post: Post): PostMenuControls {
  const isOwnPost = useCurrentUserId() === post.user_id;
  // The state holds its post, so an open sheet keeps its target when the row is recycled.
  const [menuState, setMenuState] = useState<Omit<PostMenuProps, 'onClose'> | null>(null);
  const openSheet = (initialSheet: SheetName) => setMenuState({ post, isOwnPost, initialSheet });

  return {
    menu: menuState && <PostMenu {...menuState} onClose={() => setMenuState(null)} />,
    openMenu: () => openSheet('actions'),
    handleLongPress: () => {
      if (post.is_deleted) return;
      playSelectionHaptic();
      openSheet(isOwnPost ? 'delete' : 'actions');
    },
  };
}

export function PostMenuButton({ onPress, style }: Pick<TouchableProps, 'onPress' | 'style'>) {
  const { t } = useTranslation();

  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      iconSize={18}
      color="textTertiary"
      label={t('community.menu.open')}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

interface PostMenuProps {
  post: Post;
  isOwnPost: boolean;
  initialSheet: SheetName;
  onClose: () => void;
}

function PostMenu({ post, isOwnPost, initialSheet, onClose }: PostMenuProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(initialSheet);
  const { author } = post;

  if (sheet === 'delete') return <DeletePostSheet post={post} onClose={onClose} />;
  if (sheet === 'report') return <ReportSheet postId={post.id} onClose={onClose} />;
  if (sheet === 'block' && author) {
    return <BlockSheet userId={author.id} nickname={author.nickname} onClose={onClose} />;
  }
  return (
    <Sheet onClose={onClose}>
      <CardList variant="inset">
        {isOwnPost ? (
          <MenuRow
            icon="trash-outline"
            label={t('community.menu.delete')}
            destructive
            onPress={() => setSheet('delete')}
          />
        ) : (
          <MenuRow
            icon="flag-outline"
            label={t('community.menu.report')}
            onPress={() => setSheet('report')}
          />
        )}
        {!isOwnPost && author && (
          <MenuRow
            icon="ban-outline"
            label={t('community.menu.block', { nickname: author.nickname })}
            destructive
            onPress={() => setSheet('block')}
          />
        )}
      </CardList>
      <Button variant="text" size="small" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end' } });
