export const spacing = { xxs: 2, xs: 4, sm: 8, gap: 12, card: 16, screen: 20, section: 28 };

export const radius = { iconTile: 13, control: 16, card: 22, banner: 26, sheet: 30, full: 999 };

export const sizes = {
  touchTarget: 48,
  field: 54,
  ring: 54,
  button: 56,
  tabBar: 64,
  maxContentWidth: 480,
};

export const durations = { press: 90, transition: 220, emphasis: 300 };

export const iconSpring = { duration: 200, dampingRatio: 0.55 };

export const shadows = {
  indicator: '0 1px 3px rgba(28, 25, 23, 0.12)',
  floating: '0 8px 24px rgba(28, 25, 23, 0.22)',
};

/** Centres content and limits its width on tablets. */
export const contentColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
} as const;
