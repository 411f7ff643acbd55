export const STATEMENT_CSS = `
@page { size: A4; margin: 14mm 12mm; @bottom-center { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #1A1A1A; font: 8.5pt/1.4 -apple-system, "Hiragino Sans", "Noto Sans CJK JP", sans-serif; }
header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 6pt; border-bottom: 2pt solid #1565C0; }
h1 { margin: 0; font-size: 18pt; }
h2 { margin: 8pt 0 2pt; padding-left: 6pt; border-left: 4pt solid; font-size: 12pt; overflow-wrap: anywhere; }
p { margin: 0; }
table { width: 100%; margin-top: 6pt; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tbody, tr { break-inside: avoid; }
tbody { border-bottom: 0.5pt solid #D5DAE2; }
th, td { padding: 3pt 4pt; text-align: right; white-space: nowrap; }
th { background: #DCEBFC; color: #0D47A1; white-space: normal; }
th:first-child, td:first-child { text-align: left; }
.title { padding-left: 0; white-space: normal; }
.name { width: 60mm; margin-bottom: 4pt; border-bottom: 0.5pt solid; }
.range { font-size: 11pt; }
.overview { margin: 12pt 0 4pt; font-size: 10pt; }
.overview td:first-child, .note { white-space: pre-wrap; overflow-wrap: anywhere; }
.note { padding: 0 4pt 3pt 14pt; }
.note, .secondary { color: #565D68; }
.total { background: #F1F4F8; font-weight: bold; break-before: avoid; }
`;
