"""SQL conditions for what a viewer may see. Queries that use them take a `viewer_id` parameter."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Exists,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    select,
)

from pipkin.auth.models import User
from pipkin.community.models import Block, Follow, Post

UserIdExpression = SQLColumnExpression[UUID | None] | UUID

VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def build_follow_condition(
    *, follower_id: UserIdExpression, followee_id: UserIdExpression
) -> Exists:
    condition = (Follow.follower_id == follower_id) & (Follow.followee_id == followee_id)
    return exists().where(condition).correlate_except(Follow)


def build_block_condition(*, blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> Exists:
    condition = (Block.blocker_id == blocker_id) & (Block.blocked_id == blocked_id)
    return exists().where(condition).correlate_except(Block)


def build_user_visibility_condition(user_id: UserIdExpression) -> ColumnElement[bool]:
    """True unless `user_id` is suspended or on either side of a block with the viewer."""
    return and_(
        select(User.suspended).where(User.id == user_id).scalar_subquery().is_not(True),
        ~build_block_condition(blocker_id=VIEWER_ID, blocked_id=user_id),
        ~build_block_condition(blocker_id=user_id, blocked_id=VIEWER_ID),
    )


IS_POST_PUBLISHED = Post.body.is_not(None) & ~Post.hidden
IS_POST_VISIBLE = IS_POST_PUBLISHED & build_user_visibility_condition(Post.user_id)
