export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenMargin: 20,
  cardGap: 14,
} as const;

export const radii = {
  tile: 12,
  control: 14,
  card: 20,
  panel: 24,
  sheet: 28,
  pill: 999,
} as const;

export const iconSizes = { sm: 16, md: 18, lg: 20 } as const;

export const layout = {
  touchTarget: 44,
  headerHeight: 60,
  floatingBarHeight: 60,
  floatingBarMargin: 10,
  floatingBarMaxWidth: 500,
  sheetMaxWidth: 620,
  centeredSheetMaxWidth: 520,
  centeredSheetMaxHeight: 720,
  columnMaxWidth: 720,
  sidebarWidth: 360,
  twoPaneMinWidth: 1024,
} as const;
