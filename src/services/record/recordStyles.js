import { lightColors as colors } from '../../config/colors';
import { markup } from './markup';

export const RECORD_STYLES = markup`
  @page { size: A4; margin: 12mm 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact !important; print-color-adjust: exact !important; }
  body { margin: 0; color: ${colors.text}; font: 8.5pt/1.35 -apple-system, Roboto, "Noto Sans", sans-serif; font-variant-numeric: tabular-nums; }
  section + section { page-break-before: always; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16pt; padding: 12pt 16pt; border-radius: 8pt; background: ${colors.header}; color: ${colors.onHeader}; }
  header p { margin: 0; color: ${colors.headerSecondaryText}; }
  h1 { margin: 1pt 0; font-size: 18pt; line-height: 1.2; overflow-wrap: anywhere; }
  h2 { margin: 12pt 0 4pt; color: ${colors.primary}; font-size: 10pt; page-break-after: avoid; }
  .overline { font-size: 7.5pt; font-weight: 700; letter-spacing: 1.2pt; text-transform: uppercase; }
  .verdict { padding: 5pt 12pt; border-radius: 14pt; background: ${colors.headerAccent}; color: ${colors.onHeaderAccent}; font-size: 10pt; font-weight: 700; white-space: nowrap; }
  .verdict.failed { background: ${colors.headerError}; }
  .statement { margin: 8pt 0 0; padding: 6pt 10pt; border-radius: 5pt; white-space: pre-line; overflow-wrap: anywhere; }
  dl { display: flex; flex-wrap: wrap; margin: 2pt 0 0; }
  dl div { width: 33.3%; padding: 5pt 10pt 0 0; }
  dl div.wide { width: 100%; }
  dt { color: ${colors.secondaryText}; font-size: 7pt; }
  dd { margin: 0; font-weight: 600; white-space: pre-line; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  tr, .readings, .signatures { page-break-inside: avoid; }
  th { background: ${colors.card}; color: ${colors.secondaryText}; font-size: 7.5pt; }
  th, td { padding: 1pt 6pt; border-bottom: 0.5pt solid ${colors.divider}; text-align: right; }
  th:first-child, td:first-child, .summary th, .summary td { text-align: left; }
  .summary th, .summary td { padding: 5pt 6pt; overflow-wrap: break-word; }
  .readings dl div { width: auto; flex-grow: 1; padding-top: 1pt; }
  svg { display: block; width: 100%; margin-top: 5pt; }
  svg text { fill: ${colors.secondaryText}; font-size: 8px; }
  .signatures { display: flex; gap: 28pt; margin-top: 30pt; }
  .signatures div { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${colors.text}; color: ${colors.secondaryText}; font-size: 7pt; }
  footer { margin-top: 6pt; color: ${colors.secondaryText}; font-size: 6.5pt; }
`;
