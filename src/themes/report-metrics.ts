// All lengths are integer CSS pixels, shared by the style sheet and pagination.

/**
 * Android WebView prints A4 landscape as 1122 × 793 px. WebKit starts from
 * 1052 px and shrinks wider content to fit, so a fixed width gives one layout.
 * The height leaves room for rounding, which would otherwise add blank pages.
 */
export const PAGE = {
  width: 1122,
  height: 780,
  marginX: 40,
  marginTop: 32,
  marginBottom: 16,
};

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.marginX;
export const FOOTER_HEIGHT = 44;

/** The height that the page header and the table share. */
export const CONTENT_HEIGHT =
  PAGE.height - PAGE.marginTop - PAGE.marginBottom - FOOTER_HEIGHT;

export const HEADER = { titleWidth: 770, ruleHeight: 3, ruleGap: 9 };

export const TABLE = {
  borderWidth: 1,
  cellPaddingX: 5,
  cellPaddingY: 1,
  headerRowHeight: 34,
  totalRowHeight: 22,
};

// WebViews enforce a minimum font size of up to 9 px.
export const FONTS = {
  title: { size: 26, lineHeight: 32, isBold: true },
  longTitle: { size: 16, lineHeight: 22, isBold: true },
  period: { size: 19, lineHeight: 32, isBold: true },
  subtitle: { size: 14, lineHeight: 20 },
  cell: { size: 11, lineHeight: 15 },
  smallCell: { size: 9, lineHeight: 13 },
};
