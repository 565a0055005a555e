import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  FONTS,
  FOOTER_HEIGHT,
  HEADER,
  PAGE,
  TABLE,
} from '../../themes/report-metrics';
import { reportPalette as palette } from '../../themes/report-palette';
import type { Font } from './text-width-service';

function formatFont({ size, lineHeight, isBold }: Font): string {
  return `font-size: ${size}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 'inherit'};`;
}

export const REPORT_STYLE_SHEET = `
@page { size: A4 landscape; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
body {
  width: ${PAGE.width}px;
  background: ${palette.background};
  color: ${palette.text};
  font-family: -apple-system, Roboto, 'Noto Sans', Arial, sans-serif;
  overflow-wrap: break-word;
  ${formatFont(FONTS.cell)}
}

.page { padding: ${PAGE.marginTop}px ${PAGE.marginX}px ${PAGE.marginBottom}px; }
.page + .page { page-break-before: always; }
.content { min-height: ${CONTENT_HEIGHT}px; }

header, footer { display: flex; justify-content: space-between; align-items: flex-end; }
header {
  margin-bottom: ${HEADER.ruleGap}px;
  padding-bottom: ${HEADER.ruleGap}px;
  border-bottom: ${HEADER.ruleHeight}px solid ${palette.primary};
}
header p { color: ${palette.textSecondary}; ${formatFont(FONTS.subtitle)} }
h1 { ${formatFont(FONTS.title)} }
h1.long { ${formatFont(FONTS.longTitle)} }
h2 { ${formatFont(FONTS.period)} }
.title { width: ${HEADER.titleWidth}px; }
.period { text-align: right; white-space: nowrap; }

footer { height: ${FOOTER_HEIGHT}px; color: ${palette.textSecondary}; }
.signature { white-space: nowrap; }
.signature::after {
  content: '';
  display: inline-block;
  width: 160px;
  margin-left: 6px;
  border-bottom: 1px solid;
}

table { width: ${CONTENT_WIDTH}px; table-layout: fixed; border-collapse: collapse; }
th, td {
  padding: ${TABLE.cellPaddingY}px 0;
  border: ${TABLE.borderWidth}px solid ${palette.border};
  text-align: center;
}
thead tr { height: ${TABLE.headerRowHeight}px; }
tfoot tr { height: ${TABLE.totalRowHeight}px; font-weight: 700; }
th, tfoot td, .unmarked { background: ${palette.surface}; }
.roll, .label { padding: ${TABLE.cellPaddingY}px ${TABLE.cellPaddingX}px; }
.label { text-align: left; }
table p, .small { ${formatFont(FONTS.smallCell)} }
table p { color: ${palette.textSecondary}; font-weight: 400; }
.absent { background: ${palette.dangerSurface}; color: ${palette.dangerText}; font-weight: 700; }
.below-target { background: ${palette.warningSurface}; font-weight: 700; }
`;
