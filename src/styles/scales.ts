export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  /** Horizontal padding between content and the edge of the page. */
  gutter: spacing.lg,
  border: 1,
  touchTarget: 44,
  avatar: 42,
  avatarGap: 10,
  topHeader: 60,
  innerHeader: 52,
  tabBar: 60,
  floatingButton: 56,
  column: 600,
  sidebar: 280,
} as const;

/** Minimum window widths. */
export const breakpoints = { medium: 768, wide: 1100 } as const;

export const DISABLED_OPACITY = 0.45;
