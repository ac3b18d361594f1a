from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from pipkin.accounts.models import Profile
from pipkin.core.database import Base


class UserTitle(Base):
    __tablename__ = "user_titles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Profile.id, ondelete="CASCADE"), primary_key=True
    )
    title_code: Mapped[str] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime] = mapped_column(server_default=func.now())
