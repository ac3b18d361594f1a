"""XP and levels."""

XP_PER_TRADE = 10
XP_WIN_BONUS = 10
XP_PER_LEVEL = 100


def calculate_trade_xp(pnl_jpy: int) -> int:
    return XP_PER_TRADE + (XP_WIN_BONUS if pnl_jpy > 0 else 0)


def get_next_level_xp(level: int) -> int:
    """Return the XP that it costs to go from `level` to the next."""
    return XP_PER_LEVEL * level


def add_xp(*, level: int, xp: int, gained_xp: int) -> tuple[int, int]:
    """Return the new level and the XP within it. Surplus XP carries over."""
    xp += gained_xp
    while xp >= get_next_level_xp(level):
        xp -= get_next_level_xp(level)
        level += 1
    return level, xp
