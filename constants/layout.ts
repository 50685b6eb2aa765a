// All sizes are in points.
export const RADIUS = { chip: 8, row: 12, button: 16, card: 20, sheet: 28 } as const;

export const SPACE = { tight: 4, gap: 8, wide: 12, gutter: 16, section: 24, flow: 28 } as const;

/** The smallest thing that a thumb can be asked to hit. */
export const MIN_TOUCH = 44;
export const BUTTON_HEIGHT = 54;

/** Below this width, flows give up some of their gutter and large type steps down. */
export const NARROW_WIDTH = 360;

export const TAB_BAR_HEIGHT = 68;

/** How far above the screen's bottom edge floating and pinned things rest. */
export function bottomRest(bottomInset: number): number {
  return bottomInset + SPACE.wide;
}

/** The tab bar floats over its screens, so their content needs this much room at the bottom. */
export function roomForTabBar(bottomInset: number): number {
  return bottomRest(bottomInset) + TAB_BAR_HEIGHT + SPACE.wide;
}
